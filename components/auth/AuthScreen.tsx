import { type PropsWithChildren, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/common/Text';
import { HeaderSurface } from '@/components/header/HeaderSurface';
import { FIXED_COLORS, RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useBottomLayout } from '@/hooks/useBottomLayout';

import { BrandMark } from './BrandMark';

/** Keeps the submit button below the focused field clear of the keyboard. */
const KEYBOARD_CLEARANCE = 150;
/** On a shorter screen, the full-size hero would push the submit button out of view. */
const MIN_HEIGHT_FOR_LARGE_HERO = 700;

interface AuthScreenProps extends PropsWithChildren {
  title: string;
  subtitle: string;
}

/** The frame of the screens that come before the tabs. */
export function AuthScreen({ title, subtitle, children }: AuthScreenProps) {
  const { colors } = useTheme();
  const { bottomInset } = useBottomLayout();
  const isTall = useSafeAreaFrame().height >= MIN_HEIGHT_FOR_LARGE_HERO;
  const { top } = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        style={{ backgroundColor: colors.card }}
        contentContainerStyle={styles.content}
      >
        <HeaderSurface style={styles.hero}>
          <BrandMark size={isTall ? 124 : 56} />
          <Text
            role="heading"
            variant={isTall ? 'display' : 'title'}
            color="headerText"
            isCompact
            style={styles.centered}
          >
            {title}
          </Text>
          <Text color="headerSecondaryText" isCompact style={styles.centered}>
            {subtitle}
          </Text>
        </HeaderSurface>
        <View
          style={[styles.panel, { backgroundColor: colors.card, paddingBottom: bottomInset + 12 }]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {/* The status bar's white text would be invisible on the panel. */}
      {isScrolled && <View style={[styles.statusBarBackground, { height: top }]} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    paddingHorizontal: 24,
    paddingBottom: RADII.sheet + 16,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  centered: { alignSelf: 'stretch', textAlign: 'center' },
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: FIXED_COLORS.header,
  },
  panel: {
    marginTop: -RADII.sheet,
    paddingHorizontal: 20,
    paddingTop: 24,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    gap: 14,
  },
});
