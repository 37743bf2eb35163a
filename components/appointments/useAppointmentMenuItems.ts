import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';

import { useDeleteMenuItem } from '@/components/detail/useDeleteMenuItem';
import type { MenuItem } from '@/components/sheet/MenuSheet';
import { useCurrentMember } from '@/hooks/useMembers';
import { useWrite } from '@/hooks/useWrite';
import { reopenValuation } from '@/services/valuations.service';
import { canManageAppointment } from '@/utils/appointments';

import { openFollowUpSheet, openRepeatBookingSheet } from './appointmentSheets';
import type { LinkedAppointment } from './types';

export function useAppointmentMenuItems({ appointment, links }: LinkedAppointment): MenuItem[] {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const member = useCurrentMember();
  const deleteItem = useDeleteMenuItem('appointments', appointment);

  if (appointment.deleted) {
    return [];
  }
  return compact<MenuItem>([
    {
      label: t('appointments.detail.addFollowUp'),
      icon: 'checkbox',
      onPress: () => openFollowUpSheet({ appointment, links }),
    },
    {
      label: t('appointments.detail.bookAgain'),
      icon: 'calendar',
      onPress: () => openRepeatBookingSheet(appointment),
    },
    appointment.valuation_outcome && {
      label: t('valuations.reopen'),
      description: t('valuations.reopenDescription'),
      icon: 'refresh',
      onPress: () =>
        runWrite((writer) => reopenValuation(writer, appointment), {
          message: t('valuations.reopened'),
          canUndo: true,
        }),
    },
    canManageAppointment(member, appointment) && deleteItem,
  ]);
}
