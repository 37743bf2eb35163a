import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Touchable, type TouchableProps } from '@/components/common/Touchable';
import { SIZES } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { IconName } from '@/types/icons';

interface IconRowProps extends Partial<Omit<TouchableProps, 'style'>> {
  icon: IconName;
}

/** A row of a `RowCard` that starts with a small icon, omitted with large text. */
export function IconRow({ icon, onPress, children, ...touchableProps }: IconRowProps) {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {!hasLargeText && <Icon name={icon} size={19} isInline />}
      {children}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable feedback="fade" onPress={onPress} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 11,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 9,
  },
});
