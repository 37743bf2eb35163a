import { useTranslation } from 'react-i18next';

import { StatRow } from '@/components/common/StatRow';
import type { Workload } from '@/services/branchSummary.service';
import { formatCount } from '@/utils/money';

const METRICS: (keyof Workload)[] = ['viewings', 'valuations', 'openDeals', 'overdueTasks'];

export function WorkloadStats({ workload }: { workload: Workload }) {
  const { t } = useTranslation();
  return (
    <StatRow
      stats={METRICS.map((metric) => ({
        label: t(`team.workload.${metric}`, { count: workload[metric] }),
        value: formatCount(workload[metric]),
        hue: metric === 'overdueTasks' && workload.overdueTasks > 0 ? 'red' : undefined,
      }))}
    />
  );
}
