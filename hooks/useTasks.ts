import { useAgencySession } from '@/context/SessionContext';
import { countOverdueTasks } from '@/services/tasks.service';

import { useToday } from './useClock';
import { useLocalQuery } from './useLocalQuery';

export function useOverdueTaskCount(): number {
  const { memberId } = useAgencySession();
  const today = useToday();
  const query = useLocalQuery({
    key: ['tasks', 'overdueCount', today],
    tables: ['tasks'],
    read: (reader) => countOverdueTasks(reader, memberId, today),
  });
  return query.data ?? 0;
}
