import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { QueryResult } from '@/components/common/QueryResult';
import { Section } from '@/components/common/Section';
import { ShowMoreLink } from '@/components/common/ShowMoreLink';
import { FailedPhotoCards } from '@/components/photos/FailedPhotoCards';
import { useChangeGroupsQuery, useFailedGroupActions } from '@/hooks/useChangeGroups';

import { FailedGroupCard } from './FailedGroupCard';

export function AttentionSection() {
  const { t } = useTranslation();
  const query = useChangeGroupsQuery('failed_changes');
  const { reapplyLostWork } = useFailedGroupActions();

  return (
    <Section title={t('sync.attention.title')}>
      {query.data?.some((group) => group.errorCode === 'database_restored') && (
        <>
          <Notice icon="time-outline" message={t('sync.attention.restoreNotice')} />
          <Button label={t('sync.attention.sendAll')} onPress={reapplyLostWork} />
        </>
      )}
      <QueryResult query={query} skeletonRowCount={1}>
        {(groups) => groups.map((group) => <FailedGroupCard key={group.id} group={group} />)}
      </QueryResult>
      <ShowMoreLink query={query} />
      <FailedPhotoCards />
    </Section>
  );
}
