import { useTranslation } from 'react-i18next';

import { RequestFormSheet } from '@/components/auth/RequestFormSheet';
import { Text } from '@/components/common/Text';
import { useAgencySession } from '@/context/SessionContext';
import { useCloseSheet } from '@/hooks/sheetStore';
import { showToast } from '@/hooks/toast';
import { removeMember } from '@/services/team.service';
import type { Member } from '@/types/records';
import { handoverSchema } from '@/utils/validation/account';

import { HandoverFields } from './HandoverFields';

export function RemoveMemberSheet({ member }: { member: Member }) {
  const { t } = useTranslation();
  const session = useAgencySession();
  const closeSheet = useCloseSheet();
  const name = member.display_name;

  return (
    <RequestFormSheet
      title={t('common.remove', { name })}
      submitLabel={t('team.remove.submit')}
      isDestructive
      initialValues={{ successor_id: session.memberId }}
      schema={handoverSchema}
      errorFields={{ invalid_successor: 'successor_id' }}
      onSubmit={async (values) => {
        await removeMember(session, member.id, values.successor_id);
        closeSheet();
        showToast({ message: t('team.remove.done', { name }) });
      }}
    >
      <Text color="secondaryText">{t('team.remove.message')}</Text>
      <HandoverFields memberId={member.id} />
    </RequestFormSheet>
  );
}
