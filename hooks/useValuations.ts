import { useTranslation } from 'react-i18next';

import {
  APPOINTMENT_SUMMARY_TABLES,
  type AppointmentSummary,
} from '@/services/appointmentSummaries.service';
import {
  countOpenValuations,
  listOpenValuations,
  listPastValuations,
} from '@/services/valuations.service';
import type { Appointment } from '@/types/records';
import { formatRelativeDay } from '@/utils/dates';
import { getFirstName } from '@/utils/labels';

import { useToday } from './useClock';
import { type PagedQuery, useLocalQuery, usePagedQuery } from './useLocalQuery';
import { useMemberNames } from './useMembers';

export function useOpenValuationCount(): number {
  const query = useLocalQuery({
    key: ['appointments', 'openValuationCount'],
    tables: ['appointments'],
    read: countOpenValuations,
  });
  return query.data ?? 0;
}

export function useOpenValuationsQuery(): PagedQuery<AppointmentSummary> {
  return usePagedQuery({
    key: ['appointments', 'openValuations'],
    tables: APPOINTMENT_SUMMARY_TABLES,
    readPage: listOpenValuations,
  });
}

export function usePastValuationsQuery(propertyId: string): PagedQuery<Appointment> {
  return usePagedQuery({
    key: ['appointments', 'pastValuations', propertyId],
    tables: ['appointments'],
    readPage: (reader, range) => listPastValuations(reader, propertyId, range),
  });
}

/** Returns a formatter of text such as "Tue 12 Jan · Valued by Priya". */
export function useValuationFormatter(): (
  valuation: Pick<Appointment, 'starts_at' | 'assignee_id'>,
) => string {
  const { t } = useTranslation();
  const today = useToday();
  const getMemberName = useMemberNames();
  return (valuation) =>
    t('valuations.valuedBy', {
      date: formatRelativeDay(valuation.starts_at, today),
      name: getFirstName(getMemberName(valuation.assignee_id)),
    });
}
