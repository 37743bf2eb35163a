import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { Emblem } from '@/constants/records';
import { SIZES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useFailedCount, useSyncProblem, useWaitingCount } from '@/hooks/useSync';

import { ATTENTION_EMBLEM, STATUS_EMBLEMS } from './syncEmblems';

interface BannerContent extends Emblem {
  message: string;
  note: string;
}

function useBannerContent(): BannerContent | null {
  const { t } = useTranslation();
  const problem = useSyncProblem();
  const waitingCount = useWaitingCount();
  const failedCount = useFailedCount();

  if (problem) {
    const counts = [
      waitingCount > 0 && t('sync.waitingCount', { count: waitingCount }),
      failedCount > 0 && t('sync.banner.failedCount', { count: failedCount }),
    ];
    const message = problem === 'offline' ? t('common.offline') : t(`sync.banner.${problem}`);
    return { ...STATUS_EMBLEMS[problem], message, note: counts.filter(Boolean).join('\n') };
  }
  if (failedCount > 0) {
    const message = t('sync.banner.attention', { count: failedCount });
    return { ...ATTENTION_EMBLEM, message, note: t('sync.banner.review') };
  }
  return null;
}

export function SyncBanner() {
  const { hues } = useTheme();
  const content = useBannerContent();

  if (!content) {
    return null;
  }
  const { icon, hue, message, note } = content;
  return (
    <Touchable
      aria-live="polite"
      feedback="fade"
      onPress={() => router.navigate('/sync')}
      style={[styles.banner, { backgroundColor: hues[hue].tint }]}
    >
      <Icon name={icon} hue={hue} />
      <Text variant="label" hue={hue} isCompact style={styles.message}>
        {message}
      </Text>
      {note ? (
        <Text variant="label" hue={hue} isCompact style={styles.note}>
          {note}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SIZES.headerGutter,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 9,
  },
  message: { flex: 1 },
  note: { textAlign: 'right' },
});
