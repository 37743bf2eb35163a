import { createPhoneDependencies } from '@/phoneDependencies';
import { registerBackgroundTasks } from '@/services/device/backgroundTasks';
import type { Dependencies } from '@/types/dependencies';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { getDevApiUrl } from './apiUrl';
import { createLoggingPushGateway } from './stand-ins/pushGateway';

/** Starts the app as the release entry does, and returns the phone's real adapters. */
export function startDevPhone(): Dependencies {
  const [metroHostname] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');
  const phoneDependencies = createPhoneDependencies(getDevApiUrl(metroHostname));
  const dependencies = {
    ...phoneDependencies,
    pushGateway: createLoggingPushGateway(phoneDependencies.pushGateway),
    reportError: console.error,
  };
  void preventAutoHideAsync();
  registerBackgroundTasks(dependencies);
  return dependencies;
}
