import { Stack } from 'expo-router';

import { CallLogPrompt } from '@/components/activity/CallLogPrompt';
import { NotificationCoordinator } from '@/components/notifications/NotificationCoordinator';
import { PhotoUploadCoordinator } from '@/components/photos/PhotoUploadCoordinator';
import { SheetHost } from '@/components/sheet/SheetHost';
import { FailedChangeToasts } from '@/components/sync/FailedChangeToasts';
import { FirstSyncGate } from '@/components/sync/FirstSyncGate';
import { useTheme } from '@/context/ThemeContext';

export function AgencyNavigator() {
  const { colors } = useTheme();
  return (
    <SheetHost>
      <FailedChangeToasts />
      <PhotoUploadCoordinator />
      <FirstSyncGate>
        <Stack
          screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}
        >
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="search" options={{ animation: 'fade' }} />
          <Stack.Screen name="photo-viewer" options={{ animation: 'fade' }} />
        </Stack>
        <NotificationCoordinator />
        <CallLogPrompt />
      </FirstSyncGate>
    </SheetHost>
  );
}
