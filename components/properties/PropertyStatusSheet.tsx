import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/sheet/OptionSheet';
import { useChangePropertyStatus } from '@/hooks/useProperties';
import type { Property } from '@/types/records';
import { listStatusOptions } from '@/utils/properties';

export function PropertyStatusSheet({ property }: { property: Property }) {
  const { t } = useTranslation();
  const changeStatus = useChangePropertyStatus();

  return (
    <OptionSheet
      title={t('properties.detail.changeStatus')}
      subtitle={property.address_line}
      options={listStatusOptions(property.kind)}
      value={property.status}
      onSelect={(status) => changeStatus(property, status)}
    />
  );
}
