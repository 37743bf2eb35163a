import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { QueryResult } from '@/components/common/QueryResult';
import { Section } from '@/components/common/Section';
import { STAGE_ICONS } from '@/constants/deals';
import { STAGE_HUES } from '@/constants/records';
import { useToday } from '@/hooks/useClock';
import { useStageChangesQuery } from '@/hooks/useDeals';
import { useMemberNames } from '@/hooks/useMembers';
import type { Deal } from '@/types/records';
import { formatDayAndTime } from '@/utils/dates';
import { joinDetails } from '@/utils/labels';

const ICON_SIZE = 34;

export function StageHistorySection({ deal }: { deal: Deal }) {
  const { t } = useTranslation();
  const today = useToday();
  const getMemberName = useMemberNames();
  const query = useStageChangesQuery(deal.id);

  function formatAuthorship(memberId: string, timestamp: string): string {
    return joinDetails(getMemberName(memberId), formatDayAndTime(timestamp, today));
  }

  return (
    <Section title={t('deals.detail.history')}>
      <QueryResult query={query} skeletonRowCount={1}>
        {(changes) => (
          <RowCard>
            {changes.map(({ id, from_stage: from, to_stage: to, by_id: memberId, at }) => (
              <ListRow
                key={id}
                title={t('deals.detail.move', {
                  from: t(`records.stage.${from}`),
                  to: t(`records.stage.${to}`),
                })}
                subtitle={formatAuthorship(memberId, at)}
                leading={<IconTile icon={STAGE_ICONS[to]} hue={STAGE_HUES[to]} size={ICON_SIZE} />}
              />
            ))}
            <ListRow
              title={t('deals.detail.created')}
              subtitle={formatAuthorship(deal.created_by_id, deal.created_at)}
              leading={<IconTile icon="add" hue="slate" size={ICON_SIZE} />}
            />
          </RowCard>
        )}
      </QueryResult>
    </Section>
  );
}
