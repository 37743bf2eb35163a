import { type PropsWithChildren, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type Text as NativeText, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { CoverableView } from '@/components/common/CoverableView';
import { Text } from '@/components/common/Text';
import { SheetTitle } from '@/components/sheet/SheetHeader';
import { FIXED_COLORS, RADII } from '@/constants/theme';
import { useDependencies } from '@/context/DependenciesContext';
import { useTheme } from '@/context/ThemeContext';
import { dismissDialog, type OpenDialog, useDialogStore } from '@/hooks/dialogStore';
import { useBackButton } from '@/hooks/useBackButton';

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
  const titleRef = useRef<NativeText>(null);
  useBackButton(dismissDialog);

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={dismissDialog}
        onLayout={() => systemUi.moveScreenReaderFocus(titleRef.current)}
        style={[styles.dialog, { backgroundColor: colors.card, borderColor: colors.border }]}
      >
        <ScrollView alwaysBounceVertical={false} persistentScrollbar style={styles.texts}>
          <SheetTitle ref={titleRef}>{title}</SheetTitle>
          <Text color="secondaryText" style={styles.message}>
            {message}
          </Text>
        </ScrollView>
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
    paddingHorizontal: 28,
    paddingVertical: 60,
    justifyContent: 'center',
    backgroundColor: FIXED_COLORS.backdrop,
  },
  dialog: { flexShrink: 1, padding: 20, borderRadius: RADII.sheet, borderWidth: 1, gap: 8 },
  texts: { flexGrow: 0 },
  message: { marginTop: 8, marginBottom: 10 },
});
