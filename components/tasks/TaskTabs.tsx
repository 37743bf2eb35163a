import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { TAB_LIST_PROPS, TAB_ROLE } from '@/constants/accessibility';
import { FIXED_COLORS, HEADER_HUES, RADII, SIZES } from '@/constants/theme';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { playSelectionHaptic } from '@/services/device/haptics';
import type { TaskCounts } from '@/services/tasks.service';
import { formatCount } from '@/utils/money';
import { TASK_TABS, type TaskTab } from '@/utils/tasks';

interface TaskTabsProps {
  /** Undefined while loading. */
  counts: TaskCounts | undefined;
  selectedTab: TaskTab;
  onSelect: (tab: TaskTab) => void;
}

export function TaskTabs({ counts, selectedTab, onSelect }: TaskTabsProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();

  function selectTab(tab: TaskTab): void {
    playSelectionHaptic();
    onSelect(tab);
  }

  return (
    <View {...TAB_LIST_PROPS} style={styles.tabs}>
      {TASK_TABS.map((tab) => {
        const isSelected = tab === selectedTab;
        const label = t(`tasks.tabs.${tab}`);
        const count = counts?.[tab] ?? 0;
        const warningStyle = isSelected ? styles.selectedWarning : styles.warning;
        return (
          <Touchable
            key={tab}
            role={TAB_ROLE}
            aria-selected={isSelected}
            aria-label={counts ? `${label}, ${count}` : label}
            onPress={() => selectTab(tab)}
            style={[styles.tile, isNarrow && styles.narrowTile, isSelected && styles.selectedTile]}
          >
            <Text
              variant="sheetTitle"
              color={isSelected ? 'header' : 'headerText'}
              isCompact
              numberOfLines={1}
              adjustsFontSizeToFit
              style={[tab === 'overdue' && count > 0 && warningStyle, !counts && styles.loading]}
            >
              {formatCount(count)}
            </Text>
            <Text
              variant="badge"
              color={isSelected ? 'header' : 'headerControlText'}
              isCompact
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: 7 },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minWidth: SIZES.touchTarget,
    paddingHorizontal: 9,
    paddingVertical: 8,
    borderRadius: RADII.input,
    backgroundColor: FIXED_COLORS.headerControl,
  },
  // Equal widths would truncate the longest label.
  narrowTile: { flexBasis: 'auto', paddingHorizontal: 2, alignItems: 'center' },
  selectedTile: { backgroundColor: FIXED_COLORS.headerText },
  warning: { color: HEADER_HUES.red.text },
  selectedWarning: { color: FIXED_COLORS.dangerFill },
  loading: { opacity: 0 },
});
