import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { Action } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { TAB_ROLE } from '@/constants/accessibility';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { IconName } from '@/types/icons';

const MAX_BADGE_COUNT = 99;
/** The screen width that the five labels need at their default size, with gaps between them. */
const LABELS_WIDTH = 340;

interface TabBarItemProps extends Action {
  icon: IconName;
  isSelected: boolean;
  overdueCount: number;
}

export function TabBarItem({ label, onPress, icon, isSelected, overdueCount }: TabBarItemProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = isSelected ? 'accentText' : 'secondaryText';
  const maxLabelScale = Math.max(useSafeAreaFrame().width / LABELS_WIDTH, 1);

  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      aria-label={
        overdueCount > 0
          ? `${label}, ${t('common.tabs.overdueCount', { count: overdueCount })}`
          : label
      }
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.item}
    >
      {isSelected && <View style={[styles.indicator, { backgroundColor: colors.accentText }]} />}
      <View style={[styles.iconBox, isSelected && { backgroundColor: colors.accentTint }]}>
        <Icon name={icon} size={22} color={color} />
        {overdueCount > 0 && (
          <View
            style={[styles.badge, { backgroundColor: colors.dangerFill, borderColor: colors.card }]}
          >
            <Text variant="badge" color="onAccent" allowFontScaling={false}>
              {overdueCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : overdueCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="badge"
        color={color}
        maxFontSizeMultiplier={maxLabelScale}
        adjustsFontSizeToFit
        numberOfLines={1}
        style={[styles.label, isSelected && styles.selectedLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  indicator: {
    position: 'absolute',
    top: 0,
    width: 24,
    height: 3,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
  },
  iconBox: {
    width: 40,
    height: 30,
    borderRadius: RADII.chip,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: -5,
    right: -5,
    minWidth: 20,
    paddingHorizontal: 4,
    borderRadius: 10,
    borderWidth: 2,
    alignItems: 'center',
  },
  label: { fontWeight: '600', letterSpacing: -0.3 },
  selectedLabel: { fontWeight: '700' },
});
