import { useState } from 'react';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';

import { t } from '@/locales';
import { getErrorMessage } from '@/utils/errorMessages';

const TOAST_DURATION_MS = 3_000;
const ACTION_TOAST_DURATION_MS = 5_000;
const ERROR_TOAST_DURATION_MS = 8_000;

export interface ToastContent {
  tone?: 'success' | 'warning' | 'error';
  message: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

interface ToastState {
  /** `hideAtMs` is in epoch milliseconds, so a toast that moves keeps its deadline. */
  content: (ToastContent & { hideAtMs: number }) | null;
  /** The height of the toast at the top of the screen, or 0 without one. */
  topHeight: number;
}

export const useToastStore = create<ToastState>(() => ({ content: null, topHeight: 0 }));

/** Returns the space to leave for a top toast. It never shrinks, so nothing moves as one hides. */
export function useTopToastClearance(): number {
  const height = useToastStore((state) => state.topHeight);
  const [clearance, setClearance] = useState(height);
  if (height > clearance) {
    setClearance(height);
  }
  return clearance;
}

export function showToast(content: ToastContent): void {
  const defaultDurationMs = content.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
  const hideAtMs = Date.now() + (content.durationMs ?? defaultDurationMs);
  useToastStore.setState({ content: { ...content, hideAtMs } });
}

export function showErrorToast(error: unknown, onRetry?: () => void): void {
  showToast({
    tone: 'error',
    message: getErrorMessage(error),
    action: onRetry && { label: t('common.retry'), onPress: onRetry },
    durationMs: ERROR_TOAST_DURATION_MS,
  });
}

export function clearToastContent(): void {
  useToastStore.setState({ content: null });
}

export function hideToast(): void {
  Toast.hide();
}
