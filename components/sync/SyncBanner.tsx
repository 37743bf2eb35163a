import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { SIZES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useSyncStatus, useWaitingCount } from '@/hooks/useSync';

export function SyncBanner() {
  const { t } = useTranslation();
  const { hues } = useTheme();
  const isOffline = useSyncStatus((status) => status.isOffline);
  const waitingCount = useWaitingCount();

  if (!isOffline) {
    return null;
  }
  return (
    <Touchable
      aria-live="polite"
      feedback="fade"
      onPress={() => router.navigate('/sync')}
      style={[styles.banner, { backgroundColor: hues.amber.tint }]}
    >
      <Icon name="cloud-offline-outline" hue="amber" />
      <Text variant="label" hue="amber" isCompact style={styles.message}>
        {t('common.offline')}
      </Text>
      {waitingCount > 0 && (
        <Text variant="label" hue="amber" isCompact>
          {t('sync.waitingCount', { count: waitingCount })}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SIZES.headerGutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 9,
  },
  message: { flex: 1 },
});
