import type { UseQueryResult } from '@tanstack/react-query';

import type { LocalTableName, Reader } from '@/services/database/database';
import type { PageRange } from '@/services/database/queries';
import { DEAL_SUMMARY_TABLES, type DealSummary, searchDeals } from '@/services/deals.service';
import { listPeople, type PersonSummary } from '@/services/people.service';
import {
  listProperties,
  PROPERTY_SUMMARY_TABLES,
  type PropertySummary,
} from '@/services/properties.service';
import {
  listRecentRecords,
  RECENT_RECORD_TABLES,
  type RecentRecord,
} from '@/services/recentRecords.service';
import { searchTasks, TASK_SUMMARY_TABLES, type TaskSummary } from '@/services/tasks.service';

import { type PagedQuery, useLocalQuery, usePagedQuery } from './useLocalQuery';
import { usePreference } from './usePreference';

const RESULT_PAGE_SIZE = 15;

interface SearchQueries {
  people: PagedQuery<PersonSummary>;
  properties: PagedQuery<PropertySummary>;
  deals: PagedQuery<DealSummary>;
  tasks: PagedQuery<TaskSummary>;
}

function useResultQuery<Item>(
  key: [keyof SearchQueries, string],
  tables: LocalTableName[],
  readPage: (reader: Reader, range: PageRange) => Promise<Item[]>,
): PagedQuery<Item> {
  return usePagedQuery({
    key: ['search', ...key],
    tables,
    readPage,
    pageSize: RESULT_PAGE_SIZE,
    keepsPreviousData: true,
  });
}

export function useSearchQueries(searchText: string): SearchQueries {
  return {
    people: useResultQuery(['people', searchText], ['people'], (reader, range) =>
      listPeople(reader, { searchText }, range),
    ),
    properties: useResultQuery(
      ['properties', searchText],
      PROPERTY_SUMMARY_TABLES,
      (reader, range) => listProperties(reader, { searchText }, range),
    ),
    deals: useResultQuery(['deals', searchText], DEAL_SUMMARY_TABLES, (reader, range) =>
      searchDeals(reader, searchText, range),
    ),
    tasks: useResultQuery(['tasks', searchText], TASK_SUMMARY_TABLES, (reader, range) =>
      searchTasks(reader, searchText, range),
    ),
  };
}

export function useRecentRecordsQuery(): UseQueryResult<RecentRecord[]> {
  const [links] = usePreference('recentRecords');
  return useLocalQuery({
    key: ['recentRecords', links],
    tables: RECENT_RECORD_TABLES,
    keepsPreviousData: true,
    read: (reader) => listRecentRecords(reader, links),
  });
}
