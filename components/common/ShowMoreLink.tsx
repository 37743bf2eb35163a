import { useTranslation } from 'react-i18next';

import type { PagedQuery } from '@/hooks/useLocalQuery';

import { loadNextPage } from './PagedList';
import { TextLink } from './TextLink';

/** Renders nothing once `query` has loaded its last page. */
export function ShowMoreLink({ query, label }: { query: PagedQuery<unknown>; label?: string }) {
  const { t } = useTranslation();

  return (
    query.hasNextPage && (
      <TextLink label={label ?? t('common.showMore')} onPress={() => loadNextPage(query)} />
    )
  );
}
