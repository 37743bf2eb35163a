import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { type MenuItem, MenuSheet } from '@/components/sheet/MenuSheet';
import { openSheet } from '@/hooks/sheetStore';

import { HeaderButton } from './HeaderButton';

export interface NavigationBarProps {
  title: string;
  onEdit?: () => void;
  menuItems?: MenuItem[];
  /** Hides the title and darkens the buttons. */
  isOnPhoto?: boolean;
}

/** A screen opened by a link or a notification can have no screen behind it. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

export function NavigationBar({
  title,
  onEdit,
  menuItems = [],
  isOnPhoto,
  children,
}: PropsWithChildren<NavigationBarProps>) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <HeaderButton
        label={t('common.back')}
        icon="arrow-back"
        isOnPhoto={isOnPhoto}
        onPress={goBack}
      />
      <View style={styles.title}>
        {!isOnPhoto && (
          <Text role="heading" variant="cardTitle" color="headerText" isCompact numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
      {children}
      {onEdit && (
        <HeaderButton
          label={t('common.edit')}
          icon="create-outline"
          isOnPhoto={isOnPhoto}
          onPress={onEdit}
        />
      )}
      {menuItems.length > 0 && (
        <HeaderButton
          label={t('common.more')}
          icon="ellipsis-horizontal"
          isOnPhoto={isOnPhoto}
          onPress={() => openSheet(<MenuSheet title={title} items={menuItems} />)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: -2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    pointerEvents: 'box-none',
  },
  title: { flex: 1, marginLeft: 2, pointerEvents: 'none' },
});
