import { listTimeline, TIMELINE_TABLES } from '@/services/timeline.service';
import type { RecordLink } from '@/types/records';
import type { TimelineEntry } from '@/types/timeline';

import { type PagedQuery, usePagedQuery } from './useLocalQuery';

const TIMELINE_PAGE_SIZE = 30;

export function useTimelineQuery(link: RecordLink): PagedQuery<TimelineEntry> {
  return usePagedQuery({
    key: ['activities', 'timeline', link.type, link.id],
    tables: TIMELINE_TABLES,
    pageSize: TIMELINE_PAGE_SIZE,
    readPage: (reader, range) => listTimeline(reader, link, range),
  });
}
