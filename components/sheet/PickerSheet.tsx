import { Fragment, type ReactElement } from 'react';

import { type Action, Button } from '@/components/common/Button';
import { RowCard } from '@/components/common/Card';
import { NoResultsState } from '@/components/common/EmptyState';
import { QueryResult } from '@/components/common/QueryResult';
import { SearchField } from '@/components/common/SearchField';
import { ShowMoreLink } from '@/components/common/ShowMoreLink';
import type { PagedQuery } from '@/hooks/useLocalQuery';
import type { Search } from '@/hooks/useSearch';

import { Sheet } from './Sheet';

interface PickerSheetProps<Item> {
  title: string;
  searchLabel: string;
  search: Search;
  query: PagedQuery<Item>;
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement;
  /** Creates the missing record. */
  createAction?: Action;
}

/** Searches a table for one record. */
export function PickerSheet<Item extends { id: string }>({
  title,
  searchLabel,
  search,
  query,
  renderRow,
  emptyState,
  createAction,
}: PickerSheetProps<Item>) {
  const noRowsState = search.text ? <NoResultsState onClear={search.clearText} /> : emptyState;

  return (
    <Sheet
      title={title}
      isFullHeight
      header={<SearchField label={searchLabel} search={search} surface="sheet" />}
      footer={createAction && <Button {...createAction} variant="secondary" icon="add" />}
    >
      <QueryResult query={query}>
        {(items) =>
          items.length === 0 ? (
            noRowsState
          ) : (
            <RowCard>
              {items.map((item) => (
                <Fragment key={item.id}>{renderRow(item)}</Fragment>
              ))}
            </RowCard>
          )
        }
      </QueryResult>
      <ShowMoreLink query={query} />
    </Sheet>
  );
}
