import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { HeaderSurface } from '@/components/header/HeaderSurface';
import { NavigationBar } from '@/components/header/NavigationBar';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <HeaderSurface>
        <NavigationBar title={t('auth.appName')} />
      </HeaderSurface>
      <EmptyState
        icon="help-circle-outline"
        hue="slate"
        title={t('common.notFoundTitle')}
        message={t('common.notFoundMessage')}
        action={{ label: t('common.goToDiary'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
