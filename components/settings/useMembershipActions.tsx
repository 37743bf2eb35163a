import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { HandoverFields } from '@/components/team/HandoverFields';
import { useAgencySession } from '@/context/SessionContext';
import { requestConfirmation } from '@/hooks/dialogStore';
import { openSheet } from '@/hooks/sheetStore';
import { useActiveMembers } from '@/hooks/useMembers';
import { findOtherAdmin } from '@/utils/team';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { LeaveAgencySheet } from './LeaveAgencySheet';
import { UnsentWorkNotice } from './UnsentWorkNotice';

interface MembershipActions {
  startLeaving: () => Promise<void>;
  startAccountDeletion: () => Promise<void>;
}

/** Each action opens its form, or explains why the agency's only admin or member cannot use it. */
export function useMembershipActions(): MembershipActions {
  const { t } = useTranslation();
  const session = useAgencySession();
  const members = useActiveMembers();
  const agencyName = session.agency.name;
  const otherAdmin = findOtherAdmin(members, session.memberId);
  const isSoleMember = members.length === 1;

  async function explainLastAdmin(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.lastAdmin.title'),
      message: t('errors.codes.last_admin'),
      confirmLabel: t('settings.lastAdmin.openTeam'),
    });
    if (isConfirmed) {
      router.navigate('/settings/team');
    }
  }

  async function explainSoleMember(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.soleMember.title'),
      message: t('settings.soleMember.message', { agency: agencyName }),
      confirmLabel: t('settings.soleMember.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await startAccountDeletion();
    }
  }

  async function startLeaving(): Promise<void> {
    if (otherAdmin) {
      openSheet(<LeaveAgencySheet defaultSuccessorId={otherAdmin.id} />);
    } else if (isSoleMember) {
      await explainSoleMember();
    } else {
      await explainLastAdmin();
    }
  }

  async function startAccountDeletion(): Promise<void> {
    if (otherAdmin) {
      openSheet(
        <DeleteAccountSheet session={session} defaultSuccessorId={otherAdmin.id}>
          <UnsentWorkNotice />
          <HandoverFields memberId={session.memberId} />
        </DeleteAccountSheet>,
      );
    } else if (isSoleMember) {
      openSheet(<DeleteAccountSheet session={session} agencyNameToDelete={agencyName} />);
    } else {
      await explainLastAdmin();
    }
  }

  return { startLeaving, startAccountDeletion };
}
