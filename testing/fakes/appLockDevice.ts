import type { AppLockDevice } from '@/types/device/appLock';

export function createFakeAppLockDevice(): AppLockDevice {
  return {};
}
