import type { AppLockDevice } from '@/types/device/appLock';

export function createAppLockDevice(): AppLockDevice {
  return {};
}
