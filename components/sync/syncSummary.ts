import type { Emblem } from '@/constants/records';
import { type SyncProblem, useFailedCount, useSyncProblem, useWaitingCount } from '@/hooks/useSync';

type SyncSummary = SyncProblem | 'syncing' | 'synced' | 'attention';

export const STATUS_EMBLEMS: Record<SyncSummary, Emblem> = {
  offline: { icon: 'cloud-offline-outline', hue: 'amber' },
  updateRequired: { icon: 'arrow-up-circle-outline', hue: 'red' },
  failing: { icon: 'warning-outline', hue: 'amber' },
  syncing: { icon: 'sync', hue: 'blue' },
  synced: { icon: 'cloud-done-outline', hue: 'green' },
  attention: { icon: 'alert-circle-outline', hue: 'red' },
};

export function useSyncSummary(): SyncSummary {
  const problem = useSyncProblem();
  const waitingCount = useWaitingCount();
  const failedCount = useFailedCount();

  if (problem) {
    return problem;
  }
  // Photos upload after the sync that sent their property has ended.
  if (waitingCount > 0) {
    return 'syncing';
  }
  return failedCount > 0 ? 'attention' : 'synced';
}
