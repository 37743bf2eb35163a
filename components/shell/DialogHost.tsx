import { type PropsWithChildren, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type Text as NativeText, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { CoverableView } from '@/components/common/CoverableView';
import { Text } from '@/components/common/Text';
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
    <ScrollView
      alwaysBounceVertical={false}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
      contentContainerStyle={styles.centered}
    >
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={dismissDialog}
        onLayout={() => systemUi.moveScreenReaderFocus(titleRef.current)}
        style={[styles.dialog, { backgroundColor: colors.card, borderColor: colors.border }]}
      >
        <Text ref={titleRef} role="heading" variant="sheetTitle">
          {title}
        </Text>
        <Text color="secondaryText" style={styles.message}>
          {message}
        </Text>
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
    </ScrollView>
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
  backdrop: { backgroundColor: FIXED_COLORS.backdrop },
  centered: { flexGrow: 1, paddingHorizontal: 28, paddingVertical: 60, justifyContent: 'center' },
  dialog: { padding: 20, borderRadius: RADII.sheet, borderWidth: 1, gap: 8 },
  message: { marginBottom: 10 },
});
