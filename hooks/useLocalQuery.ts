import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAgencySession } from '@/context/SessionContext';
import type { LocalTableName, Reader } from '@/services/database/database';
import { findRecord, type PageRange } from '@/services/database/queries';
import type { LocalRecord, TableName } from '@/types/records';

const DEFAULT_PAGE_SIZE = 40;

interface LocalQueryOptions {
  /** Must contain every argument that the read depends on. */
  key: QueryKey;
  /** Every table that the read uses. A change to one of them runs it again. */
  tables: readonly LocalTableName[];
  enabled?: boolean;
  /** Shows the previous key's result, instead of a skeleton, while a new key loads. */
  keepsPreviousData?: boolean;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

export function useLocalQuery<Data>(
  options: LocalQueryOptions & { read: (reader: Reader) => Promise<Data> },
): UseQueryResult<Data> {
  const { database } = useAgencySession();
  return useQuery({
    queryKey: options.key,
    queryFn: () => options.read(database.reader),
    meta: { tables: options.tables },
    enabled: options.enabled,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  });
}

function flattenPages<Item>(data: InfiniteData<Item[]>): Item[] {
  return data.pages.flat();
}

export function usePagedQuery<Item>({
  pageSize = DEFAULT_PAGE_SIZE,
  ...options
}: LocalQueryOptions & {
  readPage: (reader: Reader, range: PageRange) => Promise<Item[]>;
  pageSize?: number;
}): PagedQuery<Item> {
  const { database } = useAgencySession();
  return useInfiniteQuery({
    queryKey: options.key,
    queryFn: ({ pageParam }) =>
      options.readPage(database.reader, { offset: pageParam, limit: pageSize }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, offset) =>
      lastPage.length < pageSize ? null : offset + pageSize,
    select: flattenPages<Item>,
    meta: { tables: options.tables },
    enabled: options.enabled,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** The data is null if `id` is null or the device has no such record. */
export function useRecordQuery<Table extends TableName>(
  table: Table,
  id: string | null,
): UseQueryResult<LocalRecord<Table> | null> {
  return useLocalQuery({
    key: [table, 'record', id],
    tables: [table],
    read: async (reader) => (id === null ? null : findRecord(reader, table, id)),
  });
}
