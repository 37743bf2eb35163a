import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundState } from '@/components/common/EmptyState';
import { QueryResult } from '@/components/common/QueryResult';
import { Screen, ScreenState } from '@/components/common/Screen';
import { goBack } from '@/components/header/NavigationBar';
import { StackHeader } from '@/components/header/StackHeader';
import { LINK_TABLES } from '@/constants/records';
import { useRecordQuery } from '@/hooks/useLocalQuery';
import { useRecordVisit } from '@/hooks/useRecordVisit';
import type { LinkType, LocalRecord } from '@/types/records';

interface RecordScreenProps<Type extends LinkType> {
  type: Type;
  children: (record: LocalRecord<(typeof LINK_TABLES)[Type]>) => ReactNode;
}

/** Loads the record that the route's `id` names, with its loading, error and not-found states. */
export function RecordScreen<Type extends LinkType>({ type, children }: RecordScreenProps<Type>) {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRecordQuery(LINK_TABLES[type], id);
  useRecordVisit(type, id);

  if (query.data) {
    return <Screen>{children(query.data)}</Screen>;
  }
  const linkType: LinkType = type;
  return (
    <Screen>
      <StackHeader title={t(`records.table.${LINK_TABLES[linkType]}`)} />
      <QueryResult query={query} isFullScreen>
        {() => (
          <ScreenState>
            <NotFoundState action={{ label: t('common.goBack'), onPress: goBack }} />
          </ScreenState>
        )}
      </QueryResult>
    </Screen>
  );
}
