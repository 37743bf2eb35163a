import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { DateTimeField } from '@/components/form/DateTimeField';
import { Field, FieldRow } from '@/components/form/Field';
import { useFormField } from '@/components/form/useFormField';
import { useNow } from '@/hooks/useClock';
import { DUE_SHORTCUTS, type DueShortcut, findDueShortcut, getShortcutDueAt } from '@/utils/tasks';

/** Holds an ISO timestamp, or null for a task without a date. */
export function TaskDueField({ name }: { name: string }) {
  const { t } = useTranslation();
  const now = useNow();
  const { value: dueAt, setValue, error } = useFormField<string | null>(name);
  const selectedShortcut = findDueShortcut(dueAt, now);

  function selectShortcut(shortcut: DueShortcut): void {
    if (shortcut !== selectedShortcut) {
      setValue(getShortcutDueAt(shortcut, now));
    }
  }

  function selectDate(date: Date): void {
    setValue(date.toISOString());
  }

  return (
    <>
      <Field label={t('tasks.form.due')}>
        <View role="radiogroup" aria-label={t('tasks.form.due')} style={styles.shortcuts}>
          {DUE_SHORTCUTS.map((shortcut) => (
            <Chip
              key={shortcut}
              label={t(`tasks.form.shortcuts.${shortcut}`)}
              isSelected={shortcut === selectedShortcut}
              onPress={() => selectShortcut(shortcut)}
            />
          ))}
        </View>
      </Field>
      {dueAt !== null && (
        <FieldRow>
          <DateTimeField
            label={t('tasks.form.date')}
            mode="date"
            value={new Date(dueAt)}
            onSelect={selectDate}
            error={error}
            flex={3}
          />
          <DateTimeField
            label={t('tasks.form.time')}
            mode="time"
            value={new Date(dueAt)}
            onSelect={selectDate}
            flex={2}
          />
        </FieldRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shortcuts: { marginVertical: -4, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
