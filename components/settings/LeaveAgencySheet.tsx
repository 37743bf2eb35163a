import { useTranslation } from 'react-i18next';

import { RequestFormSheet } from '@/components/auth/RequestFormSheet';
import { Text } from '@/components/common/Text';
import { HandoverFields } from '@/components/team/HandoverFields';
import { useRuntime } from '@/context/RuntimeContext';
import { useAgencySession } from '@/context/SessionContext';
import { leaveAgency } from '@/services/account.service';
import { handoverSchema } from '@/utils/validation/account';

import { UnsentWorkNotice } from './UnsentWorkNotice';

export function LeaveAgencySheet({ defaultSuccessorId }: { defaultSuccessorId: string }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const session = useAgencySession();

  return (
    <RequestFormSheet
      title={t('settings.leave.title')}
      subtitle={session.agency.name}
      submitLabel={t('settings.leave.submit')}
      isDestructive
      initialValues={{ successor_id: defaultSuccessorId }}
      schema={handoverSchema}
      errorFields={{ invalid_successor: 'successor_id' }}
      onSubmit={(values) => leaveAgency(runtime, session, values.successor_id)}
    >
      <Text color="secondaryText">{t('settings.leave.message')}</Text>
      <UnsentWorkNotice />
      <HandoverFields memberId={session.memberId} />
    </RequestFormSheet>
  );
}
