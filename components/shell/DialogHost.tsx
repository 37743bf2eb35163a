import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { FIXED_COLORS, RADII } from '@/constants/theme';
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
  useBackButton(dismissDialog);

  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, styles.backdrop]}
      contentContainerStyle={styles.centered}
    >
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={dismissDialog}
        style={[styles.dialog, { backgroundColor: colors.card }]}
      >
        <Text role="heading" variant="sheetTitle">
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
      <View aria-hidden={dialog !== null} style={styles.fill}>
        {children}
      </View>
      {dialog && <Dialog {...dialog} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { backgroundColor: FIXED_COLORS.backdrop },
  centered: { flexGrow: 1, paddingHorizontal: 28, paddingVertical: 60, justifyContent: 'center' },
  dialog: { padding: 20, borderRadius: RADII.sheet, gap: 8 },
  message: { marginBottom: 10 },
});
