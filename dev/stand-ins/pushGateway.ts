import type { PushGateway } from '@/types/device/notifications';

export function createBrowserPushGateway(): PushGateway {
  return { cancelAll: async () => {} };
}
