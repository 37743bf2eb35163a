import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { t } from '@/locales';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface OpenDialog extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

export const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  Keyboard.dismiss();
  dismissDialog();
  return new Promise((resolve) => {
    function onAnswer(isConfirmed: boolean): void {
      useDialogStore.setState({ dialog: null });
      resolve(isConfirmed);
    }
    useDialogStore.setState({ dialog: { ...confirmation, onAnswer } });
  });
}

export function dismissDialog(): void {
  useDialogStore.getState().dialog?.onAnswer(false);
}

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: t('form.discardTitle'),
    message: t('form.discardMessage'),
    confirmLabel: t('form.discard'),
    cancelLabel: t('form.keepEditing'),
    isDestructive: true,
  });
}
