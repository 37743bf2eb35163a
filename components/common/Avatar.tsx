import sumBy from 'lodash/sumBy';
import { StyleSheet, View } from 'react-native';

import { type Hue, SIZES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { abbreviateName } from '@/utils/labels';

import { Text } from './Text';

const AVATAR_HUES: Hue[] = ['blue', 'violet', 'teal', 'pink', 'amber', 'green', 'indigo'];
const MIN_FONT_SIZE = 12;

interface AvatarProps {
  id: string;
  name: string;
  size?: number;
  /** White on the accent colour, for the navy header. */
  isSolid?: boolean;
}

function getAvatarHue(id: string): Hue {
  return AVATAR_HUES[sumBy([...id], (character) => character.charCodeAt(0)) % AVATAR_HUES.length];
}

export function Avatar({ id, name, size = SIZES.avatar, isSolid }: AvatarProps) {
  const { colors, hues } = useTheme();
  const { tint, text } = isSolid
    ? { tint: colors.accent, text: colors.onAccent }
    : hues[getAvatarHue(id)];
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(size * 0.34));

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: tint },
      ]}
    >
      <Text
        variant="section"
        allowFontScaling={false}
        style={{ color: text, fontSize, lineHeight: fontSize * 1.25 }}
      >
        {abbreviateName(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
