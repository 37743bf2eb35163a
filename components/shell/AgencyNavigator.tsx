import { Stack } from 'expo-router';

import { CallLogPrompt } from '@/components/activity/CallLogPrompt';
import { NotificationCoordinator } from '@/components/notifications/NotificationCoordinator';
import { PhotoUploadCoordinator } from '@/components/photos/PhotoUploadCoordinator';
import { SheetHost } from '@/components/sheet/SheetHost';
import { FailedChangeToasts } from '@/components/sync/FailedChangeToasts';
import { FirstSyncGate } from '@/components/sync/FirstSyncGate';

import { useStackOptions } from './useStackOptions';

export function AgencyNavigator() {
  const stackOptions = useStackOptions();
  return (
    <SheetHost>
      <FailedChangeToasts />
      <PhotoUploadCoordinator />
      <FirstSyncGate>
        <Stack screenOptions={stackOptions}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="search" options={{ animation: 'fade' }} />
          {/* From iOS 26, a back swipe can start anywhere, and would take a zoomed photo's drag. */}
          <Stack.Screen
            name="photo-viewer"
            options={{ animation: 'fade', fullScreenGestureEnabled: false }}
          />
        </Stack>
        <NotificationCoordinator />
        <CallLogPrompt />
      </FirstSyncGate>
    </SheetHost>
  );
}
