import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAgencySession } from '@/context/SessionContext';
import {
  APPOINTMENT_LINK_TABLES,
  type AppointmentLinkIds,
  type AppointmentLinks,
  getAppointmentLinks,
} from '@/services/appointments.service';
import {
  APPOINTMENT_SUMMARY_TABLES,
  type AppointmentSummary,
  listPersonAppointments,
  listUpcomingAppointments,
} from '@/services/appointmentSummaries.service';
import { findOverlap, type Overlap, type ProposedBooking } from '@/services/overlaps.service';
import { formatAppointmentSubject } from '@/utils/appointments';
import { formatTime } from '@/utils/dates';
import { getFirstName } from '@/utils/labels';

import { useNow, useToday } from './useClock';
import { type PagedQuery, useLocalQuery, usePagedQuery } from './useLocalQuery';
import { useMemberNames } from './useMembers';

export function usePersonAppointmentsQuery(personId: string): PagedQuery<AppointmentSummary> {
  const today = useToday();
  return usePagedQuery({
    key: ['appointments', 'person', personId, today],
    tables: APPOINTMENT_SUMMARY_TABLES,
    readPage: (reader, range) => listPersonAppointments(reader, personId, today, range),
  });
}

export function useUpcomingAppointmentsQuery(propertyId: string): PagedQuery<AppointmentSummary> {
  const now = useNow();
  return usePagedQuery({
    key: ['appointments', 'upcoming', propertyId, now],
    tables: APPOINTMENT_SUMMARY_TABLES,
    keepsPreviousData: true,
    readPage: (reader, range) => listUpcomingAppointments(reader, propertyId, now, range),
  });
}

export function useAppointmentLinksQuery(
  linkIds: AppointmentLinkIds,
): UseQueryResult<AppointmentLinks> {
  return useLocalQuery({
    key: ['appointments', 'links', linkIds.property_id, linkIds.person_ids],
    tables: APPOINTMENT_LINK_TABLES,
    keepsPreviousData: true,
    read: (reader) => getAppointmentLinks(reader, linkIds),
  });
}

export function useOverlap(booking: ProposedBooking): Overlap | null {
  const query = useLocalQuery({
    key: ['appointments', 'overlap', booking],
    tables: ['appointments', 'properties'],
    keepsPreviousData: true,
    read: (reader) => findOverlap(reader, booking),
  });
  return query.data ?? null;
}

/** Returns a formatter of text such as "Overlaps your 12:30 viewing at 27 Bloom Road." */
export function useOverlapFormatter(): (overlap: Overlap) => string {
  const { t } = useTranslation();
  const { memberId } = useAgencySession();
  const getMemberName = useMemberNames();

  return ({ first, otherCount, assigneeId }) => {
    const time = formatTime(first.starts_at);
    const firstSubject = formatAppointmentSubject(first.type, first.address_line);
    const subject =
      otherCount > 0
        ? t('appointments.overlap.withOthers', { subject: firstSubject, count: otherCount })
        : firstSubject;
    const name = getFirstName(getMemberName(assigneeId));
    return assigneeId === memberId
      ? t('appointments.overlap.own', { time, subject })
      : t('appointments.overlap.colleague', { name, time, subject });
  };
}
