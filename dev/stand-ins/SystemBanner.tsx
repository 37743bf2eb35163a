import { Text } from '@/components/common/Text';
import { LIGHT_THEME, RADII, SHADOWS } from '@/constants/theme';
import { useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { create } from 'zustand';

const BANNER_DURATION_MS = 6_000;

interface Banner {
  title: string;
  body: string;
  onPress?: () => void;
}

const useBannerStore = create<{ banner: Banner | null }>(() => ({ banner: null }));

/** Stands in for what a phone's system draws over the app, such as a notification. */
export function showSystemBanner(banner: Banner): void {
  useBannerStore.setState({ banner });
}

export function hideSystemBanner(): void {
  useBannerStore.setState({ banner: null });
}

export function SystemBanner() {
  const banner = useBannerStore((state) => state.banner);

  useEffect(() => {
    const timer = setTimeout(hideSystemBanner, BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner]);

  if (!banner) {
    return null;
  }

  function handlePress(): void {
    hideSystemBanner();
    banner?.onPress?.();
  }

  return (
    <Pressable
      testID="system-banner"
      onPress={handlePress}
      style={[styles.banner, !banner.onPress && styles.passive]}
    >
      <Text variant="bodyStrong">{banner.title}</Text>
      <Text variant="secondary" numberOfLines={4}>
        {banner.body}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 8,
    left: 8,
    right: 8,
    padding: 14,
    borderRadius: RADII.tabBar,
    backgroundColor: LIGHT_THEME.colors.card,
    boxShadow: SHADOWS.floating,
  },
  passive: { pointerEvents: 'none' },
});
