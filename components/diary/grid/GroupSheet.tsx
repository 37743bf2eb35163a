import { View } from 'react-native';

import { Sheet } from '@/components/sheet/Sheet';
import { useCloseSheet } from '@/hooks/sheetStore';
import { useMemberNames } from '@/hooks/useMembers';
import type { DiaryAppointment } from '@/types/diary';
import { formatDate } from '@/utils/dates';

import { AgendaRow } from '../AgendaRow';

interface GroupSheetProps {
  title: string;
  day: Date;
  appointments: DiaryAppointment[];
  hasAssignees: boolean;
}

export function GroupSheet({ title, day, appointments, hasAssignees }: GroupSheetProps) {
  const closeSheet = useCloseSheet();
  const getMemberName = useMemberNames();

  return (
    <Sheet title={title} subtitle={formatDate(day, 'dddd D MMMM')}>
      <View>
        {appointments.map((appointment) => (
          <AgendaRow
            key={appointment.id}
            appointment={appointment}
            assigneeName={hasAssignees ? getMemberName(appointment.assignee_id) : null}
            onOpen={closeSheet}
          />
        ))}
      </View>
    </Sheet>
  );
}
