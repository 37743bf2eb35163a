import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TAB_LIST_PROPS } from '@/constants/accessibility';
import { RADII, SHADOWS, SIZES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useBottomLayout } from '@/hooks/useBottomLayout';
import { useOverdueTaskCount } from '@/hooks/useTasks';

import { TabBarItem } from './TabBarItem';

export const TABS = [
  { routeName: 'index', name: 'diary', icon: 'calendar' },
  { routeName: 'pipeline', name: 'pipeline', icon: 'funnel' },
  { routeName: 'people', name: 'people', icon: 'people' },
  { routeName: 'properties', name: 'properties', icon: 'home' },
  { routeName: 'tasks', name: 'tasks', icon: 'checkbox' },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottomInset } = useBottomLayout();
  const overdueCount = useOverdueTaskCount();

  return (
    <>
      <View
        style={[
          styles.underlay,
          { height: bottomInset + SIZES.tabBar / 2, backgroundColor: colors.page },
        ]}
      />
      <View
        {...TAB_LIST_PROPS}
        style={[
          styles.bar,
          { bottom: bottomInset, backgroundColor: colors.card, borderColor: colors.border },
        ]}
      >
        {TABS.map(({ routeName, name, icon }) => {
          const isSelected = state.routes[state.index].name === routeName;
          return (
            <TabBarItem
              key={routeName}
              label={t(`common.tabs.${name}`)}
              icon={isSelected ? icon : `${icon}-outline`}
              isSelected={isSelected}
              overdueCount={name === 'tasks' ? overdueCount : 0}
              onPress={() => navigation.navigate(routeName)}
            />
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Hides the rows that scroll past the bar, and takes the taps that would reach them.
  underlay: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  bar: {
    position: 'absolute',
    left: SIZES.tabBarMargin,
    right: SIZES.tabBarMargin,
    height: SIZES.tabBar,
    borderRadius: RADII.tabBar,
    borderWidth: 1,
    flexDirection: 'row',
    boxShadow: SHADOWS.floating,
  },
});
