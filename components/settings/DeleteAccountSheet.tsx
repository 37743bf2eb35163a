import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';

import { RequestFormSheet } from '@/components/auth/RequestFormSheet';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { PasswordField } from '@/components/form/PasswordField';
import { useRuntime } from '@/context/RuntimeContext';
import { requestConfirmation } from '@/hooks/dialogStore';
import { deleteAccount } from '@/services/account.service';
import type { AccountSession } from '@/services/session/types';
import { deleteAccountSchema } from '@/utils/validation/account';

interface DeleteAccountSheetProps extends PropsWithChildren {
  session: Pick<AccountSession, 'token'>;
  /** The first value of a `successor_id` field in `children`. */
  defaultSuccessorId?: string;
  /** Set if the user is the agency's only member, so that the agency is deleted too. */
  agencyNameToDelete?: string;
}

/** Uses no agency data, because an account without an agency can also be deleted. */
export function DeleteAccountSheet({
  session,
  defaultSuccessorId,
  agencyNameToDelete: agency,
  children,
}: DeleteAccountSheetProps) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const deletesAgency = agency !== undefined;

  function confirmAgencyDeletion(): Promise<boolean> {
    return requestConfirmation({
      title: t('settings.deleteAccount.agencyTitle', { agency }),
      message: t('settings.deleteAccount.agencyMessage'),
      confirmLabel: t('settings.deleteAccount.agencyConfirm'),
      isDestructive: true,
    });
  }

  async function handleSubmit(values: InferType<typeof deleteAccountSchema>): Promise<void> {
    if (!deletesAgency || (await confirmAgencyDeletion())) {
      await deleteAccount(runtime, session, { ...values, delete_agency: deletesAgency });
    }
  }

  return (
    <RequestFormSheet
      title={t('settings.deleteAccount.title')}
      submitLabel={t('settings.deleteAccount.submit')}
      isDestructive
      initialValues={{ password: '', successor_id: defaultSuccessorId }}
      schema={deleteAccountSchema}
      errorFields={{ wrong_password: 'password', invalid_successor: 'successor_id' }}
      onSubmit={handleSubmit}
    >
      <Text color="secondaryText">{t('settings.deleteAccount.message')}</Text>
      {deletesAgency && (
        <Notice hue="red" message={t('settings.deleteAccount.agencyWarning', { agency })} />
      )}
      <PasswordField
        name="password"
        label={t('settings.deleteAccount.password')}
        autoComplete="current-password"
      />
      {children}
    </RequestFormSheet>
  );
}
