import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Text } from '@/components/common/Text';
import { useAgencySession } from '@/context/SessionContext';
import type { Member } from '@/types/records';
import { joinDetails } from '@/utils/labels';

export function ProfileSummary({ member }: { member: Member }) {
  const { t } = useTranslation();
  const { agency } = useAgencySession();
  return (
    <View style={styles.row}>
      <Avatar id={member.id} name={member.display_name} size={56} isSolid />
      <View style={styles.text}>
        <Text variant="title" color="headerText" isCompact numberOfLines={2}>
          {member.display_name}
        </Text>
        <Text variant="secondary" color="headerSecondaryText" isCompact numberOfLines={2}>
          {joinDetails(t(`records.memberRole.${member.role}`), agency.name)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 3, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
