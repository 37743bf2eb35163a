import { useTranslation } from 'react-i18next';

import { RecordFormSheet } from '@/components/form/RecordFormSheet';
import { TextField } from '@/components/form/TextField';
import { useDeleteActions } from '@/components/form/useDeleteActions';
import { PersonField } from '@/components/people/PersonField';
import { PropertyField } from '@/components/properties/PropertyField';
import { saveNote } from '@/services/activities.service';
import type { FormPrefill } from '@/types/quickAdd';
import type { Activity } from '@/types/records';
import { buildNoteValues, noteSchema } from '@/utils/validation/activity';

interface NoteFormSheetProps {
  note?: Activity;
  prefill?: FormPrefill;
}

export function NoteFormSheet({ note, prefill = {} }: NoteFormSheetProps) {
  const { t } = useTranslation();
  const deleteActions = useDeleteActions('activities', note, t('activity.note.deleted'));
  const isAboutDeal = note ? note.deal_id !== null : prefill.source?.type === 'deal';

  return (
    <RecordFormSheet
      table="activities"
      record={note ?? null}
      title={note ? t('activity.note.editTitle') : t('activity.note.newTitle')}
      subtitle={isAboutDeal ? t('activity.note.aboutDeal') : undefined}
      submitLabel={t('activity.note.save')}
      secondaryActions={deleteActions}
      schema={noteSchema}
      buildValues={(record) => buildNoteValues(record, prefill)}
      saveValues={(writer, values, loaded) => saveNote(writer, loaded, values)}
      feedback={{ message: t('activity.note.saved') }}
    >
      <TextField
        name="body"
        label={t('activity.note.body')}
        placeholder={t('activity.note.bodyPlaceholder')}
        autoCapitalize="sentences"
        multiline
      />
      {!isAboutDeal && (
        <>
          <PersonField name="person_id" label={t('records.table.people')} isOptional />
          <PropertyField name="property_id" label={t('records.table.properties')} isOptional />
        </>
      )}
    </RecordFormSheet>
  );
}
