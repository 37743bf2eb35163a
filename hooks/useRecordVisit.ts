import { useEffect } from 'react';

import { useRuntime } from '@/context/RuntimeContext';
import type { LinkType } from '@/types/records';

const MAX_RECENT_RECORDS = 12;

/** Adds a record to the recently opened ones that the search screen lists. */
export function useRecordVisit(type: LinkType, id: string): void {
  const { preferences, dependencies } = useRuntime();

  useEffect(() => {
    const otherRecords = preferences.state
      .getState()
      .recentRecords.filter((link) => link.id !== id);
    const recentRecords = [{ type, id }, ...otherRecords].slice(0, MAX_RECENT_RECORDS);
    preferences.savePreferences({ recentRecords }).catch(dependencies.reportError);
  }, [preferences, dependencies, type, id]);
}
