import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/common/IconTile';
import { OptionSheet } from '@/components/sheet/OptionSheet';
import { type Emblem, MEMBER_ROLES } from '@/constants/records';
import { useAgencySession } from '@/context/SessionContext';
import { requestConfirmation } from '@/hooks/dialogStore';
import { openSheet } from '@/hooks/sheetStore';
import { showErrorToast, showToast } from '@/hooks/toast';
import { useActiveMembers } from '@/hooks/useMembers';
import { changeMemberRole } from '@/services/team.service';
import type { Member, MemberRole } from '@/types/records';
import { findOtherAdmin } from '@/utils/team';

const ROLE_EMBLEMS: Record<MemberRole, Emblem> = {
  admin: { icon: 'shield-checkmark', hue: 'amber' },
  negotiator: { icon: 'key', hue: 'blue' },
  valuer: { icon: 'pricetag', hue: 'violet' },
};

/** Returns a function that opens the picker of `member`'s role. */
export function useRolePicker(member: Member): () => void {
  const { t } = useTranslation();
  const session = useAgencySession();
  const isLastAdmin = findOtherAdmin(useActiveMembers(), member.id) === null;

  function confirmOwnDemotion(): Promise<boolean> {
    return requestConfirmation({
      title: t('team.role.ownTitle'),
      message: t('team.role.ownMessage'),
      confirmLabel: t('team.role.ownConfirm'),
      isDestructive: true,
    });
  }

  async function selectRole(role: MemberRole): Promise<void> {
    if (role === member.role) {
      return;
    }
    if (isLastAdmin) {
      showToast({ tone: 'warning', message: t('errors.codes.last_admin') });
    } else if (member.id !== session.memberId || (await confirmOwnDemotion())) {
      await changeMemberRole(session, member.id, role);
      showToast({ message: t(`team.role.changed.${role}`, { name: member.display_name }) });
    }
  }

  return () =>
    openSheet(
      <OptionSheet
        title={t('team.role.change')}
        subtitle={member.display_name}
        options={MEMBER_ROLES.map((role) => ({
          value: role,
          label: t(`records.memberRole.${role}`),
          description: t(`team.role.description.${role}`),
          leading: <IconTile {...ROLE_EMBLEMS[role]} />,
        }))}
        value={member.role}
        onSelect={(role) => selectRole(role).catch(showErrorToast)}
      />,
    );
}
