import { SelectField } from '@/components/form/SelectField';
import { useFormField } from '@/components/form/useFormField';
import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { openSheet } from '@/hooks/sheetStore';
import { usePropertySummaryQuery } from '@/hooks/useProperties';
import type { PropertyDefaults } from '@/types/quickAdd';
import { formatAddressLine } from '@/utils/labels';

import { PropertyPickerSheet } from './PropertyPickerSheet';

interface PropertyFieldProps {
  name: string;
  label: string;
  propertyDefaults?: PropertyDefaults;
  isOptional?: boolean;
}

/** Holds a property's id, or null. */
export function PropertyField({ name, label, propertyDefaults, isOptional }: PropertyFieldProps) {
  const { value, setValue, error } = useFormField<string | null>(name);
  const property = usePropertySummaryQuery(value).data;

  return (
    <SelectField
      label={label}
      error={error}
      valueText={property ? formatAddressLine(property) : null}
      leading={property && <PhotoThumbnail photoId={property.cover_photo_id} width={32} />}
      onPress={() =>
        openSheet(
          <PropertyPickerSheet
            title={label}
            propertyDefaults={propertyDefaults}
            onSelect={setValue}
          />,
        )
      }
      onClear={isOptional ? () => setValue(null) : undefined}
    />
  );
}
