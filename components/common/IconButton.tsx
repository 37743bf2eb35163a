import { StyleSheet } from 'react-native';

import { type ColorName, type Hue, SIZES } from '@/constants/theme';
import type { IconName } from '@/types/icons';

import type { Action } from './Button';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface IconButtonProps extends Action {
  icon: IconName;
  /** Draws the icon on a tinted square. Without it, the icon is bare and has `color`. */
  hue?: Hue;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({ label, onPress, icon, hue, color, isDisabled }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      {hue ? <IconTile icon={icon} hue={hue} /> : <Icon name={icon} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
