import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { useDependencies } from '@/context/DependenciesContext';
import { requestConfirmation } from '@/hooks/dialogStore';
import { showErrorToast } from '@/hooks/toast';
import type { ContactPickResult, PhoneContact } from '@/types/device/contacts';
import { buildPersonValues, type PersonValues } from '@/utils/validation/person';

function hasContactDetails(values: PhoneContact): boolean {
  const { first_name: firstName, last_name: lastName, phones, emails, address, postcode } = values;
  return [firstName, lastName, ...phones, ...emails, address, postcode].some(Boolean);
}

export function FillFromContactsButton({ onFilled }: { onFilled: () => void }) {
  const { t } = useTranslation();
  const { contactPicker, systemLinks, reportError } = useDependencies();
  const { values, setValues } = useFormikContext<PersonValues>();
  const [status, setStatus] = useState<ContactPickResult['status'] | 'picking' | null>(null);

  async function fillForm(contact: PhoneContact): Promise<void> {
    const isConfirmed =
      !hasContactDetails(values) ||
      (await requestConfirmation({
        title: t('people.contacts.replaceTitle'),
        message: t('people.contacts.replaceMessage'),
        confirmLabel: t('people.contacts.replace'),
      }));
    if (isConfirmed) {
      await setValues({
        ...buildPersonValues({ ...values, ...contact }),
        isLinked: values.isLinked,
      });
      onFilled();
    }
  }

  async function pickContact(): Promise<void> {
    setStatus('picking');
    try {
      const result = await contactPicker.pickContact();
      setStatus(result.status);
      if (result.status === 'picked') {
        await fillForm(result.contact);
      }
    } catch (error) {
      setStatus(null);
      reportError(error);
      showErrorToast(error);
    }
  }

  return (
    <>
      <Button
        label={t('people.contacts.fill')}
        icon="person-circle-outline"
        variant="secondary"
        isBusy={status === 'picking'}
        onPress={pickContact}
      />
      {status === 'denied' && (
        <Notice
          icon="lock-closed-outline"
          message={t('people.contacts.denied')}
          action={{
            label: t('people.contacts.openSettings'),
            onPress: () => systemLinks.openAppSettings().catch(showErrorToast),
          }}
        />
      )}
    </>
  );
}
