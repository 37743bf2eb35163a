import { useTranslation } from 'react-i18next';

import { Chip, type Option } from '@/components/common/Chip';
import { FilterChips } from '@/components/common/FilterChips';
import { OptionSheet } from '@/components/sheet/OptionSheet';
import { PROPERTY_KINDS, PROPERTY_STATUSES } from '@/constants/records';
import { openSheet } from '@/hooks/sheetStore';
import type { PropertyKind, PropertyStatus } from '@/types/records';

interface PropertyFiltersProps {
  kind: PropertyKind | null;
  status: PropertyStatus | null;
  onKindChange: (kind: PropertyKind | null) => void;
  onStatusChange: (status: PropertyStatus | null) => void;
}

export function PropertyFilters({
  kind,
  status,
  onKindChange,
  onStatusChange,
}: PropertyFiltersProps) {
  const { t } = useTranslation();
  const kindOptions: Option<PropertyKind | null>[] = [
    { value: null, label: t('properties.list.allKinds') },
    ...PROPERTY_KINDS.map((value) => ({ value, label: t(`records.propertyKind.${value}`) })),
  ];
  const statusOptions: Option<PropertyStatus | null>[] = [
    { value: null, label: t('common.all') },
    ...PROPERTY_STATUSES.map((value) => ({ value, label: t(`records.propertyStatus.${value}`) })),
  ];

  function openKindSheet(): void {
    openSheet(
      <OptionSheet
        title={t('properties.kind')}
        options={kindOptions}
        value={kind}
        onSelect={onKindChange}
      />,
    );
  }

  return (
    <FilterChips
      label={t('properties.status')}
      options={statusOptions}
      value={status}
      onChange={onStatusChange}
      leading={
        <Chip
          role="button"
          label={kind ? t(`records.propertyKind.${kind}`) : t('properties.kind')}
          isSelected={kind !== null}
          onPress={openKindSheet}
        />
      }
    />
  );
}
