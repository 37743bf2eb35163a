import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { openSheet } from '@/hooks/sheetStore';
import type { Person } from '@/types/records';
import { listRequirementLabels } from '@/utils/matching';

import { RequirementsFormSheet } from './RequirementsFormSheet';

interface RequirementsSectionProps {
  person: Person;
}

/** Renders nothing for a person who has no requirements and is not an applicant. */
export function RequirementsSection({ person }: RequirementsSectionProps) {
  const { t } = useTranslation();
  const openForm = (): void => openSheet(<RequirementsFormSheet person={person} />);

  if (person.requirement_kind !== null) {
    const editAction = {
      label: t('common.edit'),
      'aria-label': t('matching.requirements.edit'),
      onPress: openForm,
    };
    return (
      <Section
        title={t('matching.requirements.title')}
        action={person.deleted ? undefined : editAction}
      >
        <View style={styles.badges}>
          {listRequirementLabels(person).map((label) => (
            <Badge key={label} label={label} hue="slate" />
          ))}
          {person.buyer_position && (
            <Badge label={t(`records.buyerPosition.${person.buyer_position}`)} hue="blue" />
          )}
        </View>
      </Section>
    );
  }
  if (person.deleted || !person.roles.includes('applicant')) {
    return null;
  }
  return (
    <Section title={t('matching.requirements.title')}>
      <Card>
        <ListRow
          title={t('matching.requirements.add')}
          subtitle={t('matching.requirements.addHint')}
          aria-label={t('matching.requirements.add')}
          leading={<IconTile icon="options" hue="blue" />}
          onPress={openForm}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
