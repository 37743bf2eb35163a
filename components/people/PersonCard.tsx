import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { PERSON_ROLE_HUES } from '@/constants/records';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import type { ListedPerson } from '@/services/people.service';
import { formatPersonName, joinDetails } from '@/utils/labels';
import { getRecordPath } from '@/utils/routes';

import { CallButton } from './CallButton';

export const PersonCard = memo(function PersonCard({ person }: { person: ListedPerson }) {
  const { t } = useTranslation();
  const name = formatPersonName(person);
  const phone = person.phones.at(0);
  const [role, ...otherRoles] = person.roles;
  const roleSuffix = otherRoles.length > 0 ? ` +${otherRoles.length}` : '';
  const isNarrow = useIsNarrowScreen();
  const details = joinDetails(phone ?? person.emails.at(0), !isNarrow && person.postcode);

  return (
    <Card style={styles.card}>
      <Touchable
        feedback="fade"
        onPress={() => router.push(getRecordPath({ type: 'person', id: person.id }))}
        style={styles.content}
      >
        {!isNarrow && <Avatar id={person.id} name={name} />}
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <Text variant="cardTitle" numberOfLines={4} style={styles.name}>
              {name}
            </Text>
            {role && (
              <Badge
                label={`${t(`records.personRole.${role}`)}${roleSuffix}`}
                hue={PERSON_ROLE_HUES[role]}
              />
            )}
          </View>
          {details ? (
            <Text variant="secondary" numberOfLines={1}>
              {details}
            </Text>
          ) : null}
        </View>
      </Touchable>
      {phone ? <CallButton name={name} phone={phone} subject={{ personId: person.id }} /> : null}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingRight: 12, flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    paddingLeft: 12,
    paddingRight: 4,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  text: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 7,
    rowGap: 2,
  },
  name: { flexShrink: 1 },
});
