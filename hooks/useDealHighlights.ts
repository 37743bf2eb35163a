import omitBy from 'lodash/omitBy';
import { useEffect, useState } from 'react';

import { MOTION } from '@/constants/theme';
import { useAgencySession } from '@/context/SessionContext';
import type { ColleagueChange } from '@/services/sync/colleagueChanges';

export interface DealHighlight {
  action: 'added' | 'moved' | 'updated';
  memberId: string;
}

export type DealHighlights = Partial<Record<string, DealHighlight>>;

function getAction({ record, previous }: ColleagueChange): DealHighlight['action'] {
  if (!previous) {
    return record.created_by_id === record.updated_by_id ? 'added' : 'updated';
  }
  return 'stage' in record && record.stage !== previous.stage ? 'moved' : 'updated';
}

/** Returns, by deal id, what colleagues changed in the last `MOTION.highlightMs`. */
export function useDealHighlights(): DealHighlights {
  const { events } = useAgencySession();
  const [highlights, setHighlights] = useState<DealHighlights>({});

  useEffect(() => {
    const timers = new Set<ReturnType<typeof setTimeout>>();

    const unsubscribe = events.colleagueChanges.subscribe((changes) => {
      const dealChanges = changes.filter((change) => change.table === 'deals');
      if (dealChanges.length === 0) {
        return;
      }
      const newHighlights = Object.fromEntries(
        dealChanges.map((change) => [
          change.record.id,
          { action: getAction(change), memberId: change.record.updated_by_id },
        ]),
      );
      setHighlights((current) => ({ ...current, ...newHighlights }));

      const timer = setTimeout(() => {
        timers.delete(timer);
        // A later change to the same deal has its own timer.
        setHighlights((current) => omitBy(current, (value, id) => value === newHighlights[id]));
      }, MOTION.highlightMs);
      timers.add(timer);
    });

    return () => {
      unsubscribe();
      timers.forEach((timer) => clearTimeout(timer));
    };
  }, [events]);

  return highlights;
}
