import type { PushGateway } from '@/types/device/notifications';

export function createPushGateway(): PushGateway {
  return { cancelAll: async () => {} };
}
