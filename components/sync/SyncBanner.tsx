import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner, type BannerContent } from '@/components/common/Banner';
import { useFailedCount, useSyncProblem, useWaitingCount } from '@/hooks/useSync';

import { STATUS_EMBLEMS } from './syncSummary';

function useBannerContent(): BannerContent | null {
  const { t } = useTranslation();
  const problem = useSyncProblem();
  const waitingCount = useWaitingCount();
  const failedCount = useFailedCount();

  if (problem) {
    const counts = [
      waitingCount > 0 && t('sync.waitingCount', { count: waitingCount }),
      failedCount > 0 && t('sync.banner.failedCount', { count: failedCount }),
    ];
    const message = problem === 'offline' ? t('common.offline') : t(`sync.banner.${problem}`);
    return { ...STATUS_EMBLEMS[problem], message, note: counts.filter(Boolean).join('\n') };
  }
  if (failedCount > 0) {
    const message = t('sync.banner.attention', { count: failedCount });
    return { ...STATUS_EMBLEMS.attention, message, note: t('sync.banner.review') };
  }
  return null;
}

export function SyncBanner() {
  const content = useBannerContent();

  return content && <Banner {...content} onPress={() => router.navigate('/sync')} />;
}
