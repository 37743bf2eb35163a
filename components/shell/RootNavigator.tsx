import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { AppLockGate } from '@/components/appLock/AppLockGate';
import { useSessionState } from '@/context/SessionContext';
import { ThemeContext, useThemeForAppearance } from '@/context/ThemeContext';
import { usePreference } from '@/hooks/usePreference';

import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';

export function RootNavigator() {
  const { session } = useSessionState();
  const [appearance] = usePreference('appearance');
  const theme = useThemeForAppearance(appearance);
  const hasAgency = Boolean(session?.agencySession);

  useEffect(() => {
    hideSplashScreen();
  }, []);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style="light" />
      <AppLockGate>
        <DialogHost>
          <Stack
            screenOptions={{
              headerShown: false,
              contentStyle: { backgroundColor: theme.colors.page },
            }}
          >
            <Stack.Protected guard={hasAgency}>
              <Stack.Screen name="(agency)" options={{ animation: 'fade' }} />
            </Stack.Protected>
            <Stack.Protected guard={session !== null && !hasAgency}>
              <Stack.Screen name="choose-agency" />
            </Stack.Protected>
            <Stack.Protected guard={session === null}>
              <Stack.Screen name="(auth)/sign-in" options={{ animation: 'fade' }} />
              <Stack.Screen name="(auth)/create-account" />
              <Stack.Screen name="(auth)/reset-password" />
            </Stack.Protected>
          </Stack>
        </DialogHost>
        <ToastHost />
      </AppLockGate>
    </ThemeContext>
  );
}
