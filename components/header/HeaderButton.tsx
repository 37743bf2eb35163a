import { StyleSheet, View } from 'react-native';

import type { Action } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { FIXED_COLORS, RADII } from '@/constants/theme';
import type { IconName } from '@/types/icons';

interface HeaderButtonProps extends Action {
  icon: IconName;
  isOnPhoto?: boolean;
}

export function HeaderButton({ label, onPress, icon, isOnPhoto }: HeaderButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.button, isOnPhoto && styles.onPhoto]}>
        <Icon name={icon} size={21} color="headerText" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { padding: 2 },
  button: {
    width: 40,
    height: 40,
    borderRadius: RADII.input,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: FIXED_COLORS.headerControl,
  },
  onPhoto: { backgroundColor: FIXED_COLORS.photoControl },
});
