import { findLastContactAt } from '@/services/activities.service';
import { formatLastContact } from '@/utils/lastContact';

import { useToday } from './useClock';
import { useLocalQuery } from './useLocalQuery';

/** Returns text such as "Last contact today", or null if there has been none. */
export function useLastContactText(personId: string | null): string | null {
  const today = useToday();
  const { data: contactedAt } = useLocalQuery({
    key: ['activities', 'lastContact', personId],
    tables: ['activities', 'appointments', 'viewing_feedback', 'pending_changes'],
    read: async (reader) => (personId === null ? null : findLastContactAt(reader, personId)),
  });
  return contactedAt ? formatLastContact(contactedAt, today) : null;
}
