import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { QueryResult } from '@/components/common/QueryResult';
import { Section } from '@/components/common/Section';
import { ShowMoreLink } from '@/components/common/ShowMoreLink';
import { WaitingPhotoRows } from '@/components/photos/WaitingPhotoRows';
import { TABLE_EMBLEMS } from '@/constants/records';
import { useChangeGroupsQuery } from '@/hooks/useChangeGroups';
import { useToday } from '@/hooks/useClock';
import type { ChangeGroup } from '@/types/changeGroups';
import { describeAction } from '@/utils/changeText';
import { formatRecentTime } from '@/utils/dates';
import { joinDetails } from '@/utils/labels';

function WaitingGroupRow({ group }: { group: ChangeGroup }) {
  const today = useToday();
  const [change] = group.changes;

  return (
    <ListRow
      title={describeAction(change)}
      subtitle={joinDetails(change.recordName, formatRecentTime(group.createdAt, today))}
      leading={<IconTile {...TABLE_EMBLEMS[change.table]} />}
    />
  );
}

export function WaitingSection() {
  const { t } = useTranslation();
  const query = useChangeGroupsQuery('pending_changes');

  return (
    <Section title={t('sync.waiting.title')} note={t('sync.waiting.note')}>
      <QueryResult query={query} skeletonRowCount={1}>
        {(groups) => (
          <RowCard>
            {groups.map((group) => (
              <WaitingGroupRow key={group.id} group={group} />
            ))}
          </RowCard>
        )}
      </QueryResult>
      <ShowMoreLink query={query} />
      <WaitingPhotoRows />
    </Section>
  );
}
