import { t } from '@/locales';

import { formatCount } from './money';

export type DetailTab = 'overview' | 'activity' | 'matches';

/** Without `matchCount`, there is no Matches tab. */
export function listDetailTabs(matchCount?: number): { value: DetailTab; label: string }[] {
  const tabs: DetailTab[] = ['overview', 'activity'];
  if (matchCount !== undefined) {
    tabs.push('matches');
  }
  return tabs.map((value) => ({
    value,
    label:
      value === 'matches' && matchCount
        ? t('matching.tab.matchesWithCount', { total: formatCount(matchCount) })
        : t(`matching.tab.${value}`),
  }));
}
