import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { QueryResult } from '@/components/common/QueryResult';
import { Section } from '@/components/common/Section';
import { WaitingPhotoRows } from '@/components/photos/WaitingPhotoRows';
import { TABLE_EMBLEMS } from '@/constants/records';
import { useChangeGroupsQuery } from '@/hooks/useChangeGroups';
import { useToday } from '@/hooks/useClock';
import type { ChangeGroup } from '@/types/changeGroups';
import { describeAction } from '@/utils/changeText';
import { formatDayAndTime, formatTime, isSameDay } from '@/utils/dates';
import { joinDetails } from '@/utils/labels';

import { ShowMoreGroups } from './ShowMoreGroups';

function WaitingGroupRow({ group }: { group: ChangeGroup }) {
  const today = useToday();
  const { createdAt } = group;
  const [change] = group.changes;
  const time = isSameDay(createdAt, today)
    ? formatTime(createdAt)
    : formatDayAndTime(createdAt, today);

  return (
    <ListRow
      title={describeAction(change)}
      subtitle={joinDetails(change.recordName, time)}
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
      <ShowMoreGroups query={query} />
      <WaitingPhotoRows />
    </Section>
  );
}
