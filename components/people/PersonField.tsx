import { Avatar } from '@/components/common/Avatar';
import { SelectField } from '@/components/form/SelectField';
import { useFormField } from '@/components/form/useFormField';
import { openSheet } from '@/hooks/sheetStore';
import { useRecordQuery } from '@/hooks/useLocalQuery';
import type { PersonRole } from '@/types/records';
import { formatPersonName } from '@/utils/labels';

import { PersonPickerSheet } from './PersonPickerSheet';

interface PersonFieldProps {
  name: string;
  label: string;
  defaultRole?: PersonRole;
  isOptional?: boolean;
}

/** Holds a person's id, or null. */
export function PersonField({ name, label, defaultRole, isOptional }: PersonFieldProps) {
  const { value, setValue, error } = useFormField<string | null>(name);
  const person = useRecordQuery('people', value).data;

  return (
    <SelectField
      label={label}
      error={error}
      valueText={person ? formatPersonName(person) : null}
      leading={person && <Avatar id={person.id} name={formatPersonName(person)} size={30} />}
      onPress={() =>
        openSheet(<PersonPickerSheet title={label} defaultRole={defaultRole} onSelect={setValue} />)
      }
      onClear={isOptional ? () => setValue(null) : undefined}
    />
  );
}
