import type { Emblem } from '@/constants/records';
import type { SyncProblem } from '@/hooks/useSync';

export const STATUS_EMBLEMS: Record<SyncProblem | 'syncing' | 'synced' | 'attention', Emblem> = {
  offline: { icon: 'cloud-offline-outline', hue: 'amber' },
  updateRequired: { icon: 'arrow-up-circle-outline', hue: 'red' },
  failing: { icon: 'warning-outline', hue: 'amber' },
  syncing: { icon: 'sync', hue: 'blue' },
  synced: { icon: 'cloud-done-outline', hue: 'green' },
  attention: { icon: 'alert-circle-outline', hue: 'red' },
};
