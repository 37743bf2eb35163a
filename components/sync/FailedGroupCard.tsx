import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Card } from '@/components/common/Card';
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
    <Card isPadded style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          <Text variant="secondary">{describeSubject(group)}</Text>
        </View>
        <Badge label={t('sync.attention.notSaved')} hue="red" />
      </View>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  titles: { flex: 1 },
  version: { gap: 6 },
  values: { paddingHorizontal: 12, paddingVertical: 9, borderRadius: RADII.input },
});
