import lowerFirst from 'lodash/lowerFirst';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { QueryResult } from '@/components/common/QueryResult';
import { PersonPickerSheet } from '@/components/people/PersonPickerSheet';
import { PersonRow } from '@/components/people/PersonRow';
import { PERSON_ROLE_HUES } from '@/constants/records';
import { openSheet } from '@/hooks/sheetStore';
import { useLastContactText } from '@/hooks/useLastContact';
import { useRecordQuery } from '@/hooks/useLocalQuery';
import { useWrite } from '@/hooks/useWrite';
import type { Property } from '@/types/records';
import { joinDetails } from '@/utils/labels';
import { formatOwnerRole, getOwnerRole } from '@/utils/properties';

function AddOwnerCard({ property }: { property: Property }) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const role = getOwnerRole(property.kind);
  const roleName = formatOwnerRole(property.kind);

  async function setOwner(personId: string): Promise<void> {
    await runWrite(
      (writer) => writer.updateRecord('properties', property, { owner_person_id: personId }),
      { message: t('properties.detail.ownerAdded', { role: roleName }), canUndo: true },
    );
  }

  return (
    <Card>
      <ListRow
        title={t(`properties.detail.addOwner.${role}`)}
        leading={<IconTile icon="person-add" hue={PERSON_ROLE_HUES[role]} />}
        onPress={() =>
          openSheet(<PersonPickerSheet title={roleName} defaultRole={role} onSelect={setOwner} />)
        }
      />
    </Card>
  );
}

/** The vendor or landlord, or a way to add one. */
export function PropertyOwnerCard({ property }: { property: Property }) {
  const { t } = useTranslation();
  const query = useRecordQuery('people', property.owner_person_id);
  const lastContactText = useLastContactText(property.owner_person_id);
  const roleName = formatOwnerRole(property.kind);

  if (property.owner_person_id === null) {
    return property.deleted ? null : <AddOwnerCard property={property} />;
  }
  return (
    <QueryResult query={query} skeletonRowCount={1}>
      {(owner) => (
        <Card>
          {owner ? (
            <PersonRow
              person={owner}
              subtitle={joinDetails(roleName, lowerFirst(lastContactText ?? ''))}
              callTopic={{ propertyId: property.id }}
            />
          ) : (
            <ListRow
              title={roleName}
              subtitle={t('properties.detail.ownerMissing')}
              leading={<IconTile icon="person" hue="slate" />}
            />
          )}
        </Card>
      )}
    </QueryResult>
  );
}
