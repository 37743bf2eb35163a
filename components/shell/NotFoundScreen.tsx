import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NotFoundState } from '@/components/common/EmptyState';
import { Screen, ScreenState } from '@/components/common/Screen';
import { HeaderSurface } from '@/components/header/HeaderSurface';
import { NavigationBar } from '@/components/header/NavigationBar';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <HeaderSurface>
        <NavigationBar title={t('auth.appName')} />
      </HeaderSurface>
      <ScreenState>
        <NotFoundState
          action={{ label: t('common.goToDiary'), onPress: () => router.replace('/') }}
        />
      </ScreenState>
    </Screen>
  );
}
