import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Action, Button } from '@/components/common/Button';
import { RowCard } from '@/components/common/Card';
import { NoResultsState } from '@/components/common/EmptyState';
import { loadNextPage } from '@/components/common/PagedList';
import { QueryResult } from '@/components/common/QueryResult';
import { SearchField } from '@/components/common/SearchField';
import { TextLink } from '@/components/common/TextLink';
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
  const { t } = useTranslation();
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
      {query.hasNextPage && (
        <TextLink label={t('common.showMore')} onPress={() => loadNextPage(query)} />
      )}
    </Sheet>
  );
}
