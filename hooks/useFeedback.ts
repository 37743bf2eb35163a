import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { listAppointmentFeedback } from '@/services/appointments.service';
import { type DealSuggestion, findDealSuggestion } from '@/services/feedback.service';
import type { RecordVersion } from '@/services/records/types';
import {
  countVendorUpdates,
  listVendorUpdates,
  markVendorTold,
  VENDOR_UPDATE_TABLES,
  type VendorUpdate,
} from '@/services/vendorFeedback.service';
import type { ViewingFeedback } from '@/types/records';

import { type PagedQuery, useLocalQuery, usePagedQuery } from './useLocalQuery';
import { useWrite } from './useWrite';

const VENDOR_UPDATE_PAGE_SIZE = 10;

export function useAppointmentFeedbackQuery(
  appointmentId: string,
): UseQueryResult<ViewingFeedback[]> {
  return useLocalQuery({
    key: ['viewing_feedback', 'appointment', appointmentId],
    tables: ['viewing_feedback'],
    read: (reader) => listAppointmentFeedback(reader, appointmentId),
  });
}

export function useDealSuggestion(feedback: ViewingFeedback): DealSuggestion | null {
  const query = useLocalQuery({
    key: ['viewing_feedback', 'dealSuggestion', feedback],
    tables: ['deals', 'properties', 'people'],
    keepsPreviousData: true,
    read: (reader) => findDealSuggestion(reader, feedback),
  });
  return query.data ?? null;
}

export function useVendorUpdateCount(): number {
  const query = useLocalQuery({
    key: ['viewing_feedback', 'vendorUpdateCount'],
    tables: ['viewing_feedback', 'properties'],
    read: countVendorUpdates,
  });
  return query.data ?? 0;
}

export function useVendorUpdatesQuery(): PagedQuery<VendorUpdate> {
  return usePagedQuery({
    key: ['viewing_feedback', 'vendorUpdates'],
    tables: VENDOR_UPDATE_TABLES,
    pageSize: VENDOR_UPDATE_PAGE_SIZE,
    readPage: listVendorUpdates,
  });
}

export function useMarkVendorTold(): (feedbackRecords: RecordVersion[]) => void {
  const { t } = useTranslation();
  const runWrite = useWrite();
  return (feedbackRecords) =>
    void runWrite((writer) => markVendorTold(writer, feedbackRecords), {
      message: t('feedback.vendors.markedTold'),
      canUndo: true,
    });
}
