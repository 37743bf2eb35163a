import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Badge } from '@/components/common/Badge';
import { Text } from '@/components/common/Text';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useLastContactText } from '@/hooks/useLastContact';
import { useMemberNames } from '@/hooks/useMembers';
import type { Person } from '@/types/records';
import { formatPersonName, getFirstName } from '@/utils/labels';

/** A longer name is set smaller, so that its words stay whole. */
const MAX_TITLE_LENGTH = 24;

export function PersonSummaryHeader({ person }: { person: Person }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const name = formatPersonName(person);
  const ownerName = getFirstName(useMemberNames()(person.owner_id));
  const details = compact([
    useLastContactText(person.id),
    ownerName && t('people.detail.lookedAfterBy', { name: ownerName }),
  ]);

  return (
    <View style={styles.summary}>
      {!hasLargeText && <Avatar id={person.id} name={name} size={56} isSolid />}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text
            role="heading"
            variant={name.length > MAX_TITLE_LENGTH ? 'sheetTitle' : 'title'}
            color="headerText"
            isCompact
            style={styles.name}
          >
            {name}
          </Text>
          {person.roles.map((role) => (
            <Badge key={role} label={t(`records.personRole.${role}`)} />
          ))}
        </View>
        <Text variant="secondary" color="headerSecondaryText" isCompact>
          {details.join('\n')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: 2, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 3 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 5 },
  name: { flexShrink: 1, minWidth: 0, marginRight: 4 },
});
