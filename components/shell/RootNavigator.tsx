import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { AppLockGate } from '@/components/appLock/AppLockGate';
import { useDependencies } from '@/context/DependenciesContext';
import { useSessionState } from '@/context/SessionContext';
import { ThemeContext, useThemeForAppearance } from '@/context/ThemeContext';
import { usePreference } from '@/hooks/usePreference';

import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';
import { useStackOptions } from './useStackOptions';

function SessionStack() {
  const { session } = useSessionState();
  const stackOptions = useStackOptions();
  const hasAgency = Boolean(session?.agencySession);

  return (
    <Stack screenOptions={stackOptions}>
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
  );
}

export function RootNavigator() {
  const { systemUi } = useDependencies();
  const [appearance] = usePreference('appearance');
  const theme = useThemeForAppearance(appearance);

  useEffect(() => {
    hideSplashScreen();
  }, []);

  useEffect(() => {
    systemUi.setAppearance(appearance);
  }, [systemUi, appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style="light" />
      <AppLockGate>
        <DialogHost>
          <SessionStack />
        </DialogHost>
        <ToastHost />
      </AppLockGate>
    </ThemeContext>
  );
}
