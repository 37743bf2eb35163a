import { useToday } from '@/hooks/useClock';
import type { DatePickerProps } from '@/types/dependencies';
import { formatShortDate, formatTime } from '@/utils/dates';

import type { FieldProps } from './Field';
import { SelectField, type SelectFieldProps } from './SelectField';
import { useDatePicker } from './useDatePicker';

type DateTimeFieldProps = FieldProps &
  Pick<SelectFieldProps, 'isInvalid'> &
  Omit<DatePickerProps, 'title'>;

/** Edits either the date or the time of day of `value`. */
export function DateTimeField({ mode, value, onSelect, ...fieldProps }: DateTimeFieldProps) {
  const openDatePicker = useDatePicker();
  const today = useToday();

  return (
    <SelectField
      {...fieldProps}
      valueText={mode === 'date' ? formatShortDate(value, today) : formatTime(value)}
      hasChevron={false}
      onPress={() => openDatePicker({ title: fieldProps.label, mode, value, onSelect })}
    />
  );
}
