import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';

import type { MenuItem } from '@/components/sheet/MenuSheet';
import { useAgencySession } from '@/context/SessionContext';
import { openSheet } from '@/hooks/sheetStore';
import { useContactActions } from '@/hooks/useContactActions';
import type { Member } from '@/types/records';

import { RemoveMemberSheet } from './RemoveMemberSheet';
import { useRolePicker } from './useRolePicker';

export function useMemberMenuItems(member: Member): MenuItem[] {
  const { t } = useTranslation();
  const { memberId } = useAgencySession();
  const { startCall, composeEmail } = useContactActions();
  const openRolePicker = useRolePicker(member);
  const { phone, email } = member;
  const roleItem: MenuItem = {
    label: t('team.role.change'),
    icon: 'swap-horizontal',
    onPress: openRolePicker,
  };

  if (member.id === memberId) {
    return [roleItem];
  }
  return compact<MenuItem>([
    phone !== null && {
      label: t('common.call'),
      description: phone,
      icon: 'call',
      onPress: () => startCall(phone),
    },
    {
      label: t('common.email'),
      description: email,
      icon: 'mail',
      onPress: () => composeEmail(email),
    },
    roleItem,
    {
      label: t('team.remove.action'),
      icon: 'person-remove',
      isDestructive: true,
      onPress: () => openSheet(<RemoveMemberSheet member={member} />),
    },
  ]);
}
