import map from 'lodash/map';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { Sheet } from '@/components/sheet/Sheet';
import { TABLE_EMBLEMS } from '@/constants/records';
import { openSheet } from '@/hooks/sheetStore';
import { useOpenRecordLabels } from '@/hooks/useTeam';
import type { OpenRecords, OpenWork } from '@/services/openWork.service';
import { joinDetails } from '@/utils/labels';
import { formatCount } from '@/utils/money';

const PREVIEW_TITLE_COUNT = 2;

/** Names the first open records of one table. Pressing it lists them. */
export function OpenWorkRow({ table, records }: { table: keyof OpenWork; records: OpenRecords }) {
  const { t } = useTranslation();
  const { count, first_ids: firstIds } = records;
  const labels = useOpenRecordLabels(table, firstIds);
  const title = t(`team.handover.${table}`, { count, total: formatCount(count) });

  if (labels.length === 0) {
    return <SettingsRow {...TABLE_EMBLEMS[table]} title={title} />;
  }

  function openRecordList(): void {
    const listedCountText = t('team.handover.listedCount', { count: labels.length });
    openSheet(
      <Sheet title={title} subtitle={labels.length < count ? listedCountText : undefined}>
        <RowCard>
          {labels.map(({ id, ...label }) => (
            <ListRow key={id} {...label} />
          ))}
        </RowCard>
      </Sheet>,
    );
  }

  const previewTitles = map(labels.slice(0, PREVIEW_TITLE_COUNT), 'title');
  const remainingCount = count - previewTitles.length;
  return (
    <SettingsRow
      {...TABLE_EMBLEMS[table]}
      title={title}
      subtitle={joinDetails(
        ...previewTitles,
        remainingCount > 0 && t('team.handover.more', { total: formatCount(remainingCount) }),
      )}
      onPress={openRecordList}
    />
  );
}
