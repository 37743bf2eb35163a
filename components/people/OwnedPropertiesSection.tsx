import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { LinkedSection } from '@/components/detail/LinkedSection';
import { PropertyFormSheet } from '@/components/properties/PropertyFormSheet';
import { PropertyRow } from '@/components/properties/PropertyRow';
import { TABLE_EMBLEMS } from '@/constants/records';
import { openSheet } from '@/hooks/sheetStore';
import { useOwnedPropertiesQuery } from '@/hooks/usePeople';
import type { Person } from '@/types/records';
import { hasOwnerRole } from '@/utils/personLinks';

/** A vendor or landlord without a property gets a way to add one. */
export function OwnedPropertiesSection({ person }: { person: Person }) {
  const { t } = useTranslation();
  const query = useOwnedPropertiesQuery(person.id);
  const title = t('common.tabs.properties');
  const canAdd = hasOwnerRole(person.roles) && !person.deleted && !person.erased_at;

  if (canAdd && query.data?.length === 0) {
    return (
      <Section title={title}>
        <Card>
          <ListRow
            title={t('people.detail.addProperty')}
            leading={<IconTile {...TABLE_EMBLEMS.properties} />}
            onPress={() => openSheet(<PropertyFormSheet prefill={{ personId: person.id }} />)}
          />
        </Card>
      </Section>
    );
  }
  return (
    <LinkedSection
      title={title}
      query={query}
      renderRow={(property) => <PropertyRow property={property} />}
    />
  );
}
