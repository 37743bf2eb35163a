import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/sheet/OptionSheet';
import { PROPERTY_STATUSES } from '@/constants/records';
import { useChangePropertyStatus } from '@/hooks/useProperties';
import type { Property } from '@/types/records';
import { formatStatusOption } from '@/utils/properties';

export function PropertyStatusSheet({ property }: { property: Property }) {
  const { t } = useTranslation();
  const changeStatus = useChangePropertyStatus();

  return (
    <OptionSheet
      title={t('properties.detail.changeStatus')}
      subtitle={property.address_line}
      options={PROPERTY_STATUSES.map((value) => ({
        value,
        label: formatStatusOption(value, property.kind),
      }))}
      value={property.status}
      onSelect={(status) => changeStatus(property, status)}
    />
  );
}
