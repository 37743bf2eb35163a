import type { UseQueryResult } from '@tanstack/react-query';

import { APPOINTMENT_SUMMARY_TABLES } from '@/services/appointmentSummaries.service';
import {
  countAppointmentsByDay,
  countDiaryAppointments,
  listDiaryAppointments,
  listOverviewIntervals,
} from '@/services/diary.service';
import type { DiaryAppointment, DiaryFilter, DiaryPeriod, OverviewInterval } from '@/types/diary';

import { type PagedQuery, useLocalQuery, usePagedQuery } from './useLocalQuery';

/** The data repeats `filter`, so the previous period stays consistent while the next one loads. */
export function useDiaryPeriodQuery(filter: DiaryFilter): UseQueryResult<DiaryPeriod> {
  return useLocalQuery({
    key: ['diary', 'period', filter],
    tables: APPOINTMENT_SUMMARY_TABLES,
    keepsPreviousData: true,
    read: async (reader) => ({
      ...filter,
      appointments: await listDiaryAppointments(reader, filter),
    }),
  });
}

export function useAgendaQuery(filter: DiaryFilter): PagedQuery<DiaryAppointment> {
  return usePagedQuery({
    key: ['diary', 'agenda', filter],
    tables: APPOINTMENT_SUMMARY_TABLES,
    readPage: (reader, range) => listDiaryAppointments(reader, filter, range),
  });
}

export function useOverviewQuery(filter: DiaryFilter): UseQueryResult<OverviewInterval[]> {
  return useLocalQuery({
    key: ['diary', 'overview', filter],
    tables: ['appointments'],
    keepsPreviousData: true,
    read: (reader) => listOverviewIntervals(reader, filter),
  });
}

export function useAppointmentCount(filter: DiaryFilter): number {
  const query = useLocalQuery({
    key: ['diary', 'count', filter],
    tables: ['appointments'],
    keepsPreviousData: true,
    read: async (reader) => (filter.days.length > 0 ? countDiaryAppointments(reader, filter) : 0),
  });
  return query.data ?? 0;
}

export function useDayCounts(filter: DiaryFilter): number[] {
  const query = useLocalQuery({
    key: ['diary', 'dayCounts', filter],
    tables: ['appointments'],
    keepsPreviousData: true,
    read: (reader) => countAppointmentsByDay(reader, filter),
  });
  return query.data ?? filter.days.map(() => 0);
}
