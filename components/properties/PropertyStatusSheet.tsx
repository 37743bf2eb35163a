import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/sheet/OptionSheet';
import { PROPERTY_STATUSES } from '@/constants/records';
import { useWrite } from '@/hooks/useWrite';
import type { Property, PropertyStatus } from '@/types/records';
import { formatStatusOption } from '@/utils/properties';

export function PropertyStatusSheet({ property }: { property: Property }) {
  const { t } = useTranslation();
  const runWrite = useWrite();

  async function changeStatus(status: PropertyStatus): Promise<void> {
    if (status === property.status) {
      return;
    }
    await runWrite((writer) => writer.updateRecord('properties', property, { status }), {
      message: t('properties.detail.statusChanged', {
        status: formatStatusOption(status, property.kind).toLowerCase(),
      }),
      canUndo: true,
    });
  }

  return (
    <OptionSheet
      title={t('properties.detail.changeStatus')}
      subtitle={property.address_line}
      options={PROPERTY_STATUSES.map((value) => ({
        value,
        label: formatStatusOption(value, property.kind),
      }))}
      value={property.status}
      onSelect={changeStatus}
    />
  );
}
