import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Badge } from '@/components/common/Badge';
import type { Action } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useCurrentMember } from '@/hooks/useMembers';
import { formatCount } from '@/utils/money';

import { HeaderButton } from './HeaderButton';
import { HeaderSurface } from './HeaderSurface';

interface TabHeaderProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  /** Omitted with large text. */
  count?: number;
  /** Makes the title a button with a chevron. */
  titleAction?: Action;
  /** A control before the search button. */
  accessory?: ReactNode;
}

export function TabHeader({
  title,
  subtitle,
  count,
  titleAction,
  accessory,
  children,
}: TabHeaderProps) {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const hasLargeText = useHasLargeText();
  const headingStyle = [styles.heading, hasLargeText && styles.centered];

  const subtitleText = (
    <Text
      variant="secondary"
      color="headerSecondaryText"
      isCompact
      numberOfLines={2}
      style={styles.text}
    >
      {subtitle}
    </Text>
  );
  const heading = (
    <>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant="title"
          color="headerText"
          isCompact
          numberOfLines={1}
          style={styles.text}
        >
          {title}
        </Text>
        {count && !hasLargeText ? <Badge label={formatCount(count)} /> : null}
        {titleAction && <Icon name="chevron-down" size={18} color="headerText" />}
      </View>
      {!hasLargeText && subtitleText}
    </>
  );

  return (
    <>
      <HeaderSurface>
        <View style={styles.row}>
          {titleAction ? (
            <Touchable
              aria-label={titleAction.label}
              feedback="fade"
              onPress={titleAction.onPress}
              style={headingStyle}
            >
              {heading}
            </Touchable>
          ) : (
            <View style={headingStyle}>{heading}</View>
          )}
          {accessory}
          <HeaderButton
            label={t('common.search')}
            icon="search-outline"
            onPress={() => router.navigate('/search')}
          />
          <Touchable
            aria-label={t('common.settings')}
            onPress={() => router.navigate('/settings')}
            style={styles.avatar}
          >
            <Avatar id={member.id} name={member.display_name} size={40} isSolid />
          </Touchable>
        </View>
        {hasLargeText && <View style={styles.subtitleRow}>{subtitleText}</View>}
        {children}
      </HeaderSurface>
      <SyncBanner />
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -2, flexDirection: 'row', alignItems: 'center', gap: 6 },
  heading: { flex: 1, minHeight: 47 },
  centered: { justifyContent: 'center' },
  subtitleRow: { marginTop: -10 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 9 },
  text: { flexShrink: 1 },
  avatar: { padding: 2 },
});
