export type AppLockDevice = object;
