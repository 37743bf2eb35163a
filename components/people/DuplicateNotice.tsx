import { router } from 'expo-router';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { confirmDiscard } from '@/hooks/dialogStore';
import { useCloseSheet, useSheetEntry } from '@/hooks/sheetStore';
import { useDuplicatePerson } from '@/hooks/usePeople';
import { formatPersonName } from '@/utils/labels';
import { getRecordPath } from '@/utils/routes';
import type { ContactMethodField } from '@/utils/searchText';
import { parseContactMethod } from '@/utils/validation/person';

export interface DuplicateOptions {
  /** The person being edited. */
  personId?: string;
  /** Offers to use the existing person. Without it, the notice offers to open them. */
  onUseExisting?: (personId: string) => void;
}

interface DuplicateNoticeProps extends DuplicateOptions {
  field: ContactMethodField;
  text: string;
}

export function DuplicateNotice({ field, text, personId, onUseExisting }: DuplicateNoticeProps) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { isClosing } = useSheetEntry();
  const { isSubmitting, dirty: isDirty } = useFormikContext();
  const value = parseContactMethod(field, text);
  // A query that ran after the save would find the new person.
  const isEnabled = value !== '' && !isSubmitting && !isClosing;
  const duplicate = useDuplicatePerson({ field, value, excludedId: personId }, isEnabled);

  if (!duplicate) {
    return null;
  }

  async function switchToPerson(id: string): Promise<void> {
    if (onUseExisting) {
      closeSheet();
      onUseExisting(id);
    } else if (!isDirty || (await confirmDiscard())) {
      closeSheet();
      router.push(getRecordPath({ type: 'person', id }));
    }
  }

  return (
    <Notice
      message={t(`people.form.${field}.duplicate`, { name: formatPersonName(duplicate) })}
      action={{
        label: onUseExisting ? t('people.form.useExisting') : t('people.form.open'),
        onPress: () => switchToPerson(duplicate.id),
      }}
    />
  );
}
