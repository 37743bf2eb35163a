import { t } from '@/locales';

import { countDaysBetween, formatDate } from './dates';

const MAX_RELATIVE_DAYS = 30;

/** "Last contact today", "Last contact 6 days ago" or "Last contact 3 Nov 2026". */
export function formatLastContact(contactedAt: string, today: Date): string {
  // `contactedAt` can come from a clock that is ahead of this phone's.
  const dayCount = Math.max(countDaysBetween(contactedAt, today), 0);
  return dayCount > MAX_RELATIVE_DAYS
    ? t('activity.lastContactOn', { date: formatDate(contactedAt, 'D MMM YYYY') })
    : t('activity.lastContact', { count: dayCount });
}
