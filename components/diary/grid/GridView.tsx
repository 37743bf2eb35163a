import { QueryResult } from '@/components/common/QueryResult';
import { useDiaryPeriodQuery } from '@/hooks/useDiary';
import type { DiarySelection } from '@/hooks/useDiarySelection';

import { TimeGrid } from './TimeGrid';

/** The day and 3-day modes. */
export function GridView({ selection }: { selection: DiarySelection }) {
  const query = useDiaryPeriodQuery(selection.filter);
  return (
    <QueryResult query={query} isFullScreen>
      {(period) => <TimeGrid period={period} selection={selection} />}
    </QueryResult>
  );
}
