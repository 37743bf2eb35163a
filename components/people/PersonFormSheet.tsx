import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/form/Field';
import { RecordFormSheet } from '@/components/form/RecordFormSheet';
import { TextField } from '@/components/form/TextField';
import { savePerson } from '@/services/people.service';
import type { FormPrefill } from '@/types/quickAdd';
import type { Person, PersonRole } from '@/types/records';
import { personSchema } from '@/utils/validation/person';

interface PersonFormSheetProps {
  person?: Person;
  prefill?: FormPrefill;
  defaultRole?: PersonRole;
  onSaved?: (personId: string) => void;
}

export function PersonFormSheet({ person, onSaved }: PersonFormSheetProps) {
  const { t } = useTranslation();
  return (
    <RecordFormSheet
      table="people"
      record={person ?? null}
      title={person ? t('people.form.editTitle') : t('people.form.newTitle')}
      submitLabel={t('people.form.save')}
      schema={personSchema}
      buildValues={(record) => ({
        first_name: record?.first_name ?? '',
        last_name: record?.last_name ?? '',
      })}
      saveValues={(writer, values, loaded) => savePerson(writer, loaded, values)}
      feedback={{ message: t('people.form.saved') }}
      onSaved={onSaved}
    >
      <FieldRow>
        <TextField
          name="first_name"
          label={t('people.form.firstName')}
          autoCapitalize="words"
          flex={1}
        />
        <TextField
          name="last_name"
          label={t('people.form.lastName')}
          autoCapitalize="words"
          flex={1}
        />
      </FieldRow>
    </RecordFormSheet>
  );
}
