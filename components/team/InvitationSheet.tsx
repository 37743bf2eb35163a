import { useTranslation } from 'react-i18next';

import { RequestFormSheet } from '@/components/auth/RequestFormSheet';
import { EmailField } from '@/components/form/EmailField';
import { useAgencySession } from '@/context/SessionContext';
import { useCloseSheet } from '@/hooks/sheetStore';
import { showToast } from '@/hooks/toast';
import { sendInvitation } from '@/services/team.service';
import { emailRequestSchema } from '@/utils/validation/account';

export function InvitationSheet() {
  const { t } = useTranslation();
  const { api } = useAgencySession();
  const closeSheet = useCloseSheet();

  return (
    <RequestFormSheet
      title={t('team.invite.byEmail')}
      submitLabel={t('team.invite.send')}
      initialValues={{ email: '' }}
      schema={emailRequestSchema}
      errorFields={{ invalid_recipient: 'email', invitee_is_member: 'email' }}
      onSubmit={async (values) => {
        await sendInvitation(api, values);
        closeSheet();
        showToast({ message: t('team.invite.sent'), detail: values.email });
      }}
    >
      <EmailField
        name="email"
        label={t('team.invite.email')}
        hint={t('team.invite.emailHint')}
        autoComplete="off"
        autoFocus
      />
    </RequestFormSheet>
  );
}
