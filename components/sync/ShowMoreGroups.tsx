import { useTranslation } from 'react-i18next';

import { loadNextPage } from '@/components/common/PagedList';
import { TextLink } from '@/components/common/TextLink';
import type { PagedQuery } from '@/hooks/useLocalQuery';
import type { ChangeGroup } from '@/types/changeGroups';

export function ShowMoreGroups({ query }: { query: PagedQuery<ChangeGroup> }) {
  const { t } = useTranslation();
  return (
    query.hasNextPage && (
      <TextLink label={t('common.showMore')} onPress={() => loadNextPage(query)} />
    )
  );
}
