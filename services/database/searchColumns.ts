import type { LocalRecord, TableName } from '@/types/records';
import {
  buildFreeSearchText,
  buildPersonSearchText,
  buildPersonSortKey,
  buildPropertySearchText,
  buildPropertySortKey,
} from '@/utils/searchText';

type SearchColumns = { search_text: string; sort_key?: string };

export const SEARCH_COLUMN_NAMES = ['search_text', 'sort_key'];

/** Text is normalised once, on write, so that SQLite alone can search and order it. */
export const SEARCH_COLUMN_BUILDERS: {
  [Table in TableName]?: (record: LocalRecord<Table>) => SearchColumns;
} = {
  people: (person) => ({
    search_text: buildPersonSearchText(person),
    sort_key: buildPersonSortKey(person),
  }),
  properties: (property) => ({
    search_text: buildPropertySearchText(property),
    sort_key: buildPropertySortKey(property),
  }),
  tasks: (task) => ({ search_text: buildFreeSearchText(task.title) }),
};
