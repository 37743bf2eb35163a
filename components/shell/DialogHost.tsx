import { type PropsWithChildren, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type Text as NativeText, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import { CoverableView } from '@/components/common/CoverableView';
import { Text } from '@/components/common/Text';
import { SheetTitle } from '@/components/sheet/SheetHeader';
import { FIXED_COLORS, RADII, SIZES } from '@/constants/theme';
import { useDependencies } from '@/context/DependenciesContext';
import { useTheme } from '@/context/ThemeContext';
import { dismissDialog, type OpenDialog, useDialogStore } from '@/hooks/dialogStore';
import { useBackButton } from '@/hooks/useBackButton';

/** Lets a typical dialog fit a 320-point screen at 200% without scrolling. */
const MAX_MESSAGE_SCALE = 1.5;

function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: OpenDialog) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { systemUi } = useDependencies();
  const insets = useSafeAreaInsets();
  const titleRef = useRef<NativeText>(null);
  useBackButton(dismissDialog);

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.backdrop,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={dismissDialog}
        onLayout={() => systemUi.moveScreenReaderFocus(titleRef.current)}
        style={[styles.dialog, { backgroundColor: colors.card, borderColor: colors.border }]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          persistentScrollbar
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          <SheetTitle ref={titleRef}>{title}</SheetTitle>
          <Text
            color="secondaryText"
            maxFontSizeMultiplier={MAX_MESSAGE_SCALE}
            style={styles.message}
          >
            {message}
          </Text>
          {/* The buttons scroll too, so the message's end is visible before confirmation. */}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={dismissDialog}
          />
        </ScrollView>
      </View>
    </View>
  );
}

/** Renders the dialog of `requestConfirmation` above `children`. */
export function DialogHost({ children }: PropsWithChildren) {
  const dialog = useDialogStore((state) => state.dialog);
  return (
    <>
      <CoverableView isCovered={dialog !== null}>{children}</CoverableView>
      {dialog && <Dialog {...dialog} />}
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    paddingHorizontal: SIZES.gutter,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: FIXED_COLORS.backdrop,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 340,
    marginVertical: 8,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    overflow: 'hidden',
  },
  scrollView: { flexGrow: 0 },
  content: { padding: 20, gap: 8 },
  message: { marginBottom: 10 },
});
