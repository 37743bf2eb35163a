import { TextInput } from 'react-native';

import { removeSheet, useSheetEntry } from '@/hooks/sheetStore';
import type { DatePickerProps } from '@/types/dependencies';

/** Selects the timestamp that a test enters with `pickDateTime`. */
export function FakeDatePicker({ onSelect }: DatePickerProps) {
  const { id } = useSheetEntry();

  function selectTimestamp(timestamp: string) {
    removeSheet(id);
    onSelect(new Date(timestamp));
  }

  return <TextInput aria-label="Date picker" onChangeText={selectTimestamp} />;
}
