import { createPhoneDependencies } from '@/phoneDependencies';
import { registerBackgroundTasks } from '@/services/device/backgroundTasks';
import type { Dependencies } from '@/types/dependencies';
import Constants from 'expo-constants';

import { getDevApiUrl } from './apiUrl';

/** Registers the background tasks, and returns the phone's real adapters. */
export function startDevPhone(): Dependencies {
  const [metroHostname] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');
  const dependencies = {
    ...createPhoneDependencies(getDevApiUrl(metroHostname)),
    reportError: console.error,
  };
  registerBackgroundTasks(dependencies);
  return dependencies;
}
