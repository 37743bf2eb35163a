import { router } from 'expo-router';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { SelectField } from '@/components/form/SelectField';
import { useFormField } from '@/components/form/useFormField';
import { PersonPickerSheet } from '@/components/people/PersonPickerSheet';
import { PropertyPickerSheet } from '@/components/properties/PropertyPickerSheet';
import { MenuSheet } from '@/components/sheet/MenuSheet';
import { LINK_TABLES, TABLE_EMBLEMS } from '@/constants/records';
import { confirmDiscard } from '@/hooks/dialogStore';
import { openSheet, useCloseSheet } from '@/hooks/sheetStore';
import { useLinkLabel } from '@/hooks/useTasks';
import type { LinkType, RecordLink } from '@/types/records';
import { getRecordPath } from '@/utils/routes';

import { LinkPickerSheet } from './LinkPickerSheet';

const LINK_TYPES: LinkType[] = ['person', 'property', 'appointment', 'deal'];

interface TaskLinkFieldProps {
  name: string;
  /** Adds a button that leaves the form for the linked record. */
  canOpenRecord: boolean;
}

/** Holds a `RecordLink`, or null. */
export function TaskLinkField({ name, canOpenRecord }: TaskLinkFieldProps) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { dirty: hasUnsavedChanges } = useFormikContext();
  const { value: link, setValue } = useFormField<RecordLink | null>(name);
  const linkLabel = useLinkLabel(link);

  function renderPicker(type: LinkType, title: string): ReactElement {
    const pickerProps = { title, onSelect: (id: string) => setValue({ type, id }) };
    switch (type) {
      case 'person':
        return <PersonPickerSheet {...pickerProps} />;
      case 'property':
        return <PropertyPickerSheet {...pickerProps} />;
      default:
        return <LinkPickerSheet type={type} {...pickerProps} />;
    }
  }

  function openTypeMenu(): void {
    const items = LINK_TYPES.map((type) => {
      const table = LINK_TABLES[type];
      const label = t(`records.table.${table}`);
      return {
        label,
        ...TABLE_EMBLEMS[table],
        onPress: () => openSheet(renderPicker(type, label)),
      };
    });
    openSheet(<MenuSheet title={t('tasks.link.choose')} items={items} />);
  }

  async function openRecord(recordLink: RecordLink): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) {
      closeSheet();
      router.navigate(getRecordPath(recordLink));
    }
  }

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <SelectField
          label={t('tasks.link.label')}
          placeholder={t('tasks.link.placeholder')}
          valueText={linkLabel}
          leading={link && <IconTile {...TABLE_EMBLEMS[LINK_TABLES[link.type]]} size={30} />}
          onPress={openTypeMenu}
          onClear={() => setValue(null)}
        />
      </View>
      {canOpenRecord && link && (
        <View style={styles.openButton}>
          <IconButton
            label={t('tasks.link.open', { name: linkLabel ?? '' })}
            icon="arrow-forward"
            hue="blue"
            onPress={() => openRecord(link)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  field: { flex: 1 },
  openButton: { alignSelf: 'flex-end', marginBottom: 3, marginRight: -2 },
});
