import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Icon } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { PropertyRow } from '@/components/properties/PropertyRow';
import { openSheet } from '@/hooks/sheetStore';
import { usePersonMatchesQuery } from '@/hooks/useMatches';
import type { Person } from '@/types/records';
import { formatBedrooms, joinDetails } from '@/utils/labels';
import { formatPriceOrRent } from '@/utils/money';

import { MatchCard } from './MatchCard';
import { MatchList } from './MatchList';
import { RequirementsFormSheet } from './RequirementsFormSheet';

interface PersonMatchesProps {
  person: Person;
}

/** The available properties that suit a person. */
export function PersonMatches({ person }: PersonMatchesProps) {
  const { t } = useTranslation();
  const query = usePersonMatchesQuery(person);

  function buildFormAction(label: string): Action | undefined {
    return person.deleted
      ? undefined
      : { label, onPress: () => openSheet(<RequirementsFormSheet person={person} />) };
  }

  if (person.requirement_kind === null) {
    return (
      <EmptyState
        icon="options-outline"
        title={t('matching.person.noRequirementsTitle')}
        message={t('matching.person.noRequirementsMessage')}
        action={buildFormAction(t('matching.requirements.add'))}
      />
    );
  }
  return (
    <MatchList
      query={query}
      notice={
        person.marketing_consent === 'refused' && (
          <Notice
            hue="red"
            icon="hand-left-outline"
            message={t('matching.person.marketingRefused')}
          />
        )
      }
      emptyState={
        <EmptyState
          icon="home-outline"
          hue="teal"
          title={t('matching.person.emptyTitle')}
          message={t('matching.person.emptyMessage')}
          action={buildFormAction(t('matching.requirements.edit'))}
        />
      }
      renderMatch={(property) => (
        <MatchCard
          name={property.address_line}
          match={property}
          applicant={person}
          property={property}
        >
          <PropertyRow
            property={property}
            subtitle={joinDetails(
              formatPriceOrRent(property.price, property.kind),
              formatBedrooms(property.bedrooms),
              property.town,
            )}
            trailing={<Icon name="chevron-forward" size={18} />}
          />
        </MatchCard>
      )}
    />
  );
}
