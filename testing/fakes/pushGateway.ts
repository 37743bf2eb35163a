import type { PushGateway } from '@/types/device/notifications';

export function createFakePushGateway(): PushGateway {
  return { cancelAll: async () => {} };
}
