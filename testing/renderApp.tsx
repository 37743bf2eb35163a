import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { renderAsync } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { SafeAreaFrameContext } from 'react-native-safe-area-context';

import { AppProviders } from '@/components/shell/AppProviders';
import type { Preferences } from '@/constants/preferences';
import { systemUi } from '@/services/device/systemUi';
import type { Dependencies } from '@/types/dependencies';

import { DEFAULT_NOW, setCurrentTime } from './clock';
import { createFakeDependencies } from './dependencies';
import { signInDevice, startRuntime, type TestDeviceOptions } from './device';
import { FakeDatePicker } from './fakes/FakeDatePicker';
import { InMemoryServer } from './server/InMemoryServer';

type TestDevice = Awaited<ReturnType<typeof signInDevice>>;

interface RenderOptions extends TestDeviceOptions {
  now?: string;
  preferences?: Partial<Preferences>;
  DatePicker?: Dependencies['DatePicker'];
  /** Runs after the first sync and before the first render. */
  prepare?: (device: TestDevice) => unknown;
}

const PHONE_FRAME = { x: 0, y: 0, width: 390, height: 844 };

function FakeSafeAreaProvider({ children }: PropsWithChildren) {
  return <SafeAreaFrameContext value={PHONE_FRAME}>{children}</SafeAreaFrameContext>;
}

function createPhone(options: RenderOptions) {
  setCurrentTime(options.now ?? DEFAULT_NOW);
  const server = options.server ?? new InMemoryServer(options.tables);
  const dependencies = {
    ...createFakeDependencies(server),
    systemUi,
    DatePicker: options.DatePicker ?? FakeDatePicker,
    SafeAreaProvider: FakeSafeAreaProvider,
    SheetTextInput: BottomSheetTextInput,
  };
  const renderRoute = (path: string) =>
    renderAsync(
      <AppProviders dependencies={dependencies}>
        <ExpoRoot context={getMockContext('./app')} location={path} />
      </AppProviders>,
    );
  return { server, dependencies, renderRoute };
}

/** Renders the whole app at `path`, signed in and synced with an in-memory server. */
export async function renderApp(path: string, options: RenderOptions = {}) {
  const { server, dependencies, renderRoute } = createPhone(options);
  const device = await signInDevice(server, dependencies, options);
  await device.runtime.preferences.savePreferences(options.preferences ?? {});
  await options.prepare?.(device);
  await renderRoute(path);
  return device;
}

export async function renderSignedOutApp(path: string, options: RenderOptions = {}) {
  const { server, dependencies, renderRoute } = createPhone(options);
  const runtime = await startRuntime(dependencies);
  await renderRoute(path);
  return { server, dependencies, runtime };
}
