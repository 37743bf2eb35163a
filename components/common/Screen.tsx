import { type PropsWithChildren, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SIZES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useBottomLayout } from '@/hooks/useBottomLayout';
import { useToastAnchor } from '@/hooks/useToastAnchor';

export function Screen({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  return <View style={[styles.screen, { backgroundColor: colors.page }]}>{children}</View>;
}

/** A column of cards whose last card scrolls clear of "+" and toasts. */
export function ContentColumn({ children }: PropsWithChildren) {
  const { aboveBarOffset } = useBottomLayout();
  return <View style={[styles.content, { paddingBottom: aboveBarOffset }]}>{children}</View>;
}

/** The scrolling area below a fixed header. */
export function ScreenContent({ children }: PropsWithChildren) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
      <ContentColumn>{children}</ContentColumn>
    </ScrollView>
  );
}

/** Centres an empty or error state, and lets its button scroll clear of the tab bar and "+". */
export function ScreenState({ children }: PropsWithChildren) {
  const { tabContentPadding } = useBottomLayout();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollContent, { paddingBottom: tabContentPadding }]}
    >
      {children}
    </ScrollView>
  );
}

/** A bar of buttons fixed to the bottom of a screen. */
export function ScreenFooter({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const { bottomInset } = useBottomLayout();
  const [height, setHeight] = useState(0);
  useToastAnchor({ type: 'footer', bottomOffset: height + SIZES.cardGap });

  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[
        styles.footer,
        { backgroundColor: colors.card, borderColor: colors.border, paddingBottom: bottomInset },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: SIZES.gutter, paddingTop: 12, gap: SIZES.cardGap },
  footer: { paddingHorizontal: SIZES.gutter, paddingTop: 12, borderTopWidth: 1, gap: 8 },
});
