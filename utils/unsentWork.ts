import { t } from '@/locales';

const UNSENT_KINDS = ['pendingChanges', 'pendingPhotos', 'failedChanges', 'failedPhotos'] as const;

export type UnsentWork = Record<(typeof UNSENT_KINDS)[number], number>;

/** Returns a warning with a line for each kind of unsent work, or null if there is none. */
export function formatUnsentWarning(work: UnsentWork): string | null {
  const lines = UNSENT_KINDS.filter((kind) => work[kind] > 0).map(
    (kind) => `• ${t(`settings.unsent.${kind}`, { count: work[kind] })}`,
  );
  return lines.length > 0 ? [t('settings.unsent.warning'), ...lines].join('\n') : null;
}
