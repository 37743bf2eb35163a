import { StyleSheet, View } from 'react-native';

import type { Option } from '@/components/common/Chip';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { TAB_LIST_PROPS, TAB_ROLE } from '@/constants/accessibility';
import { useTheme } from '@/context/ThemeContext';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

interface DetailTabsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function DetailTabs<Value extends string>({
  options,
  value,
  onChange,
}: DetailTabsProps<Value>) {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowScreen();
  return (
    <View
      {...TAB_LIST_PROPS}
      style={[
        styles.bar,
        {
          backgroundColor: colors.card,
          borderColor: colors.border,
        },
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={TAB_ROLE}
            aria-selected={isSelected}
            feedback="fade"
            onPress={() => onChange(option.value)}
            style={[styles.tab, isNarrow && styles.stretched]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'accentText' : 'secondaryText'}
              isCompact
              numberOfLines={1}
            >
              {option.label}
            </Text>
            {isSelected && (
              <View style={[styles.underline, { backgroundColor: colors.accentText }]} />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 6, borderBottomWidth: 1, flexDirection: 'row' },
  tab: { flexShrink: 1, minHeight: 46, paddingHorizontal: 12, justifyContent: 'center' },
  stretched: { flexGrow: 1, paddingHorizontal: 4, alignItems: 'center' },
  underline: { position: 'absolute', left: 12, right: 12, bottom: 0, height: 3, borderRadius: 1.5 },
});
