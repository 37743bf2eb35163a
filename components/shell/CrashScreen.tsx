import { type ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { useDependencies } from '@/context/DependenciesContext';
import { ThemeContext, useThemeForAppearance } from '@/context/ThemeContext';

/** Replaces the whole app, so it cannot rely on the runtime or on a saved preference. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { reportError } = useDependencies();
  const theme = useThemeForAppearance('system');

  useEffect(() => {
    hideSplashScreen();
    reportError(error);
  }, [error, reportError]);

  return (
    <ThemeContext value={theme}>
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          hue="red"
          title={t('errors.crashTitle')}
          message={t('errors.crashMessage')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      </Screen>
    </ThemeContext>
  );
}
