import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/sheet/Sheet';
import { useTheme } from '@/context/ThemeContext';
import { removeSheet, useCloseSheet, useSheetEntry } from '@/hooks/sheetStore';
import type { DatePickerProps } from '@/types/dependencies';
import { getMinuteOfDay, setMinuteOfDay } from '@/utils/dates';

const MONDAY = 1;

/** Takes only the picked part, and zeroes the seconds. */
function mergePickedPart(mode: DatePickerProps['mode'], value: Date, picked: Date): Date {
  return mode === 'date'
    ? setMinuteOfDay(picked, getMinuteOfDay(value))
    : setMinuteOfDay(value, getMinuteOfDay(picked));
}

/** Android's picker is a system dialog, so this sheet draws nothing. */
function AndroidDatePicker({ mode, value, onSelect }: DatePickerProps) {
  const { id } = useSheetEntry();

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange(_event, picked) {
        removeSheet(id);
        onSelect(mergePickedPart(mode, value, picked));
      },
      onDismiss: () => removeSheet(id),
      onError: () => removeSheet(id),
    });
  }, [id, mode, value, onSelect]);

  return null;
}

function IosDatePicker({ title, mode, value, onSelect }: DatePickerProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const closeSheet = useCloseSheet();
  const [picked, setPicked] = useState(value);

  function confirmSelection(): void {
    closeSheet();
    onSelect(mergePickedPart(mode, value, picked));
  }

  return (
    <Sheet
      title={title}
      isDraggable={false}
      footer={<Button label={t('common.done')} onPress={confirmSelection} />}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale="en-GB"
        value={picked}
        onValueChange={(_event, date) => setPicked(date)}
        accentColor={colors.accentText}
        themeVariant={scheme}
        style={styles.picker}
      />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
