import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { registerBackgroundTasks } from '@/services/device/backgroundTasks';
import { startCrashReporting } from '@/services/device/crashReporting';

import { createPhoneDependencies } from './phoneDependencies';
import { Root } from './Root';

startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN);

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, but is ${apiUrl}`);
}

const dependencies = createPhoneDependencies(apiUrl.replace(/\/$/, ''));

void preventAutoHideAsync();
registerBackgroundTasks(dependencies);
registerRootComponent(() => createElement(Root, { dependencies }));
