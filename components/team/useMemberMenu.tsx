import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';

import { type MenuItem, MenuSheet } from '@/components/sheet/MenuSheet';
import { openSheet } from '@/hooks/sheetStore';
import { useContactActions } from '@/hooks/useContactActions';
import type { Member } from '@/types/records';

import { RemoveMemberSheet } from './RemoveMemberSheet';
import { useRolePicker } from './useRolePicker';

/** Returns a function that opens the menu of actions on a colleague. */
export function useMemberMenu(member: Member): () => void {
  const { t } = useTranslation();
  const { startCall, composeEmail } = useContactActions();
  const openRolePicker = useRolePicker(member);
  const { display_name: name, role, phone, email } = member;

  const items = compact<MenuItem>([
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
    { label: t('team.role.change'), icon: 'swap-horizontal', onPress: openRolePicker },
    {
      label: t('team.remove.action'),
      icon: 'person-remove',
      isDestructive: true,
      onPress: () => openSheet(<RemoveMemberSheet member={member} />),
    },
  ]);

  return () =>
    openSheet(<MenuSheet title={name} subtitle={t(`records.memberRole.${role}`)} items={items} />);
}
