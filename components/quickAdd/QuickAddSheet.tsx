import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteFormSheet } from '@/components/activity/NoteFormSheet';
import { AppointmentFormSheet } from '@/components/appointments/AppointmentFormSheet';
import { ColumnGrid } from '@/components/common/ColumnGrid';
import { TileButton } from '@/components/common/TileButton';
import { DealFormSheet } from '@/components/deals/DealFormSheet';
import { PersonFormSheet } from '@/components/people/PersonFormSheet';
import { PropertyFormSheet } from '@/components/properties/PropertyFormSheet';
import { Sheet } from '@/components/sheet/Sheet';
import { TaskFormSheet } from '@/components/tasks/TaskFormSheet';
import { TABLE_EMBLEMS } from '@/constants/records';
import { openSheet, useCloseSheet } from '@/hooks/sheetStore';
import type { FormPrefill } from '@/types/quickAdd';
import type { TableName } from '@/types/records';

interface QuickAddSheetProps {
  prefill?: FormPrefill;
}

interface QuickAddChoice {
  table: TableName;
  Form: ComponentType<QuickAddSheetProps>;
}

const CHOICES: QuickAddChoice[] = [
  { table: 'appointments', Form: AppointmentFormSheet },
  { table: 'tasks', Form: TaskFormSheet },
  { table: 'people', Form: PersonFormSheet },
  { table: 'properties', Form: PropertyFormSheet },
  { table: 'deals', Form: DealFormSheet },
  { table: 'activities', Form: NoteFormSheet },
];

export function QuickAddSheet({ prefill }: QuickAddSheetProps) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const source = prefill?.source;

  function openForm({ Form }: QuickAddChoice): void {
    closeSheet();
    openSheet(<Form prefill={prefill} />);
  }

  return (
    <Sheet
      title={source ? t('quickAdd.titleFor', { name: source.name }) : t('quickAdd.title')}
      subtitle={source && t(`quickAdd.linkedTo.${source.type}`)}
    >
      <ColumnGrid columnCount={3} minColumnWidth={118} gap={10}>
        {CHOICES.map((choice) => (
          <TileButton
            key={choice.table}
            label={t(`records.table.${choice.table}`)}
            {...TABLE_EMBLEMS[choice.table]}
            onPress={() => openForm(choice)}
          />
        ))}
      </ColumnGrid>
    </Sheet>
  );
}
