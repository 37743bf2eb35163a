import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { PickerSheet } from '@/components/sheet/PickerSheet';
import { LINK_TABLES, TABLE_EMBLEMS } from '@/constants/records';
import { useCloseSheet } from '@/hooks/sheetStore';
import { useToday } from '@/hooks/useClock';
import { useSearch } from '@/hooks/useSearch';
import { useLinkCandidatesQuery } from '@/hooks/useTasks';
import type { LinkCandidateFilter } from '@/services/taskLinks.service';

interface LinkPickerSheetProps {
  type: LinkCandidateFilter['type'];
  title: string;
  onSelect: (id: string) => void;
}

/** Picks the appointment or deal that a task is linked to. */
export function LinkPickerSheet({ type, title, onSelect }: LinkPickerSheetProps) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const search = useSearch();
  const today = useToday();
  const query = useLinkCandidatesQuery({ type, searchText: search.text, today });
  const emblem = TABLE_EMBLEMS[LINK_TABLES[type]];

  function selectCandidate(id: string): void {
    closeSheet();
    onSelect(id);
  }

  return (
    <PickerSheet
      title={title}
      searchLabel={t('tasks.link.search')}
      search={search}
      query={query}
      renderRow={({ id, label, description }) => (
        <ListRow
          title={label}
          subtitle={description}
          leading={<IconTile {...emblem} />}
          trailing={null}
          onPress={() => selectCandidate(id)}
        />
      )}
      emptyState={
        <EmptyState
          {...emblem}
          title={t(`tasks.link.empty.${type}.title`)}
          message={t(`tasks.link.empty.${type}.message`)}
        />
      }
    />
  );
}
