import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '@/components/common/ButtonRow';
import { Text } from '@/components/common/Text';
import { RADII } from '@/constants/theme';
import { useAgencySession } from '@/context/SessionContext';
import { useTheme } from '@/context/ThemeContext';
import { useFailedGroupActions } from '@/hooks/useChangeGroups';
import { copyText } from '@/hooks/useContactActions';
import { useMemberNames } from '@/hooks/useMembers';
import type { ChangeGroup } from '@/types/changeGroups';
import {
  canReapply,
  describeFailure,
  describeKeptValues,
  describeOwnValues,
  describeSubject,
} from '@/utils/changeText';
import { getFirstName } from '@/utils/labels';

import { FailureCard } from './FailureCard';

function Version({ label, text }: { label: string; text: string }) {
  const { colors } = useTheme();
  if (!text) {
    return null;
  }
  return (
    <View style={styles.version}>
      <Text variant="label" color="labelText">
        {label}
      </Text>
      <View style={[styles.values, { backgroundColor: colors.input }]}>
        <Text selectable>{text}</Text>
      </View>
    </View>
  );
}

export function FailedGroupCard({ group }: { group: ChangeGroup }) {
  const { t } = useTranslation();
  const { memberId } = useAgencySession();
  const getMemberName = useMemberNames();
  const { reapplyGroup, dismissGroup } = useFailedGroupActions();

  const { title, reason } = describeFailure(group);
  const ownValues = describeOwnValues(group);
  const { keptAuthorId } = group;
  const name =
    keptAuthorId && keptAuthorId !== memberId ? getFirstName(getMemberName(keptAuthorId)) : '';
  const reapplyAction = {
    label:
      group.errorCode === 'conflict' ? t('sync.attention.useMine') : t('sync.attention.sendAgain'),
    onPress: () => reapplyGroup(group.id),
  };

  return (
    <FailureCard
      title={title}
      subtitle={describeSubject(group)}
      badgeLabel={t('sync.attention.notSaved')}
    >
      {reason ? <Text>{reason}</Text> : null}
      <Version label={t('sync.attention.youWrote')} text={ownValues} />
      <Version
        label={
          name
            ? t('sync.attention.colleagueVersionKept', { name })
            : t('sync.attention.versionKept')
        }
        text={describeKeptValues(group)}
      />
      <ButtonRow
        secondaryActions={[
          { label: t('sync.attention.dismiss'), onPress: () => dismissGroup(group.id) },
          { label: t('common.copy'), onPress: () => copyText(ownValues) },
        ]}
        primaryAction={canReapply(group) ? reapplyAction : undefined}
      />
    </FailureCard>
  );
}

const styles = StyleSheet.create({
  version: { gap: 6 },
  values: { paddingHorizontal: 12, paddingVertical: 9, borderRadius: RADII.input },
});
