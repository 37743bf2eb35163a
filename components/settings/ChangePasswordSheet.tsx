import { useTranslation } from 'react-i18next';

import { NewPasswordField } from '@/components/auth/AccountFields';
import { RequestFormSheet } from '@/components/auth/RequestFormSheet';
import { NEXT_FIELD_PROPS } from '@/components/form/nextFieldProps';
import { PasswordField } from '@/components/form/PasswordField';
import { useAgencySession } from '@/context/SessionContext';
import { useCloseSheet } from '@/hooks/sheetStore';
import { showToast } from '@/hooks/toast';
import { changePassword } from '@/services/account.service';
import { changePasswordSchema } from '@/utils/validation/account';

export function ChangePasswordSheet() {
  const { t } = useTranslation();
  const { api } = useAgencySession();
  const closeSheet = useCloseSheet();

  return (
    <RequestFormSheet
      title={t('settings.password.title')}
      subtitle={t('settings.password.subtitle')}
      submitLabel={t('settings.password.submit')}
      initialValues={{ current_password: '', new_password: '' }}
      schema={changePasswordSchema}
      errorFields={{ wrong_password: 'current_password' }}
      onSubmit={async (values) => {
        await changePassword(api, values);
        closeSheet();
        showToast({ message: t('settings.password.changed') });
      }}
    >
      <PasswordField
        name="current_password"
        label={t('settings.password.current')}
        autoComplete="current-password"
        {...NEXT_FIELD_PROPS}
      />
      <NewPasswordField name="new_password" label={t('auth.newPassword')} />
    </RequestFormSheet>
  );
}
