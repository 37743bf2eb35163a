import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { type Stat, StatRow } from '@/components/common/StatRow';
import type { Hue } from '@/constants/theme';
import type { ImportReport } from '@/types/imports';
import { formatCount } from '@/utils/money';

export function ImportCounts({ report }: { report: ImportReport }) {
  const { t } = useTranslation();

  function buildStat(
    name: 'new' | 'added' | 'duplicates' | 'skipped' | 'warnings',
    count: number,
    hue?: Hue,
  ): Stat {
    return {
      label: t(`dataTransfer.counts.${name}`, { count }),
      value: formatCount(count),
      hue: count > 0 ? hue : undefined,
    };
  }

  return (
    <Card>
      <StatRow
        stats={[
          buildStat(report.import_id ? 'added' : 'new', report.added_count, 'green'),
          buildStat('duplicates', report.duplicate_count),
          buildStat('skipped', report.skipped_count, 'red'),
          buildStat('warnings', report.warning_count, 'amber'),
        ]}
      />
    </Card>
  );
}
