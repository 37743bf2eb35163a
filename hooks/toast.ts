import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';

import { t } from '@/locales';
import { getErrorMessage } from '@/utils/errorMessages';

import { hasOpenSheet } from './sheetStore';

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

/** The height of the toast at the top of the screen, or 0 without one. */
export const useTopToastStore = create<{ height: number }>(() => ({ height: 0 }));

/** Returns the space to leave for a top toast. It never shrinks, so nothing moves as one hides. */
export function useTopToastClearance(): number {
  const height = useTopToastStore((state) => state.height);
  const [clearance, setClearance] = useState(height);
  if (height > clearance) {
    setClearance(height);
  }
  return clearance;
}

/** Renders the toast at the screen edge where it covers no sheet, and restarts its timer. */
export function positionToast(content: ToastContent): void {
  const defaultDurationMs = content.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
  Toast.show({
    props: content,
    // An error lasts long, and would cover "+" or a form's links.
    position: content.tone === 'error' || hasOpenSheet() ? 'top' : 'bottom',
    visibilityTime: content.durationMs ?? defaultDurationMs,
  });
}

export function showToast(content: ToastContent): void {
  // The caller often opens or closes a sheet next.
  setTimeout(() => positionToast(content));
  AccessibilityInfo.announceForAccessibility(`${content.message} ${content.detail ?? ''}`);
}

export function showErrorToast(error: unknown, onRetry?: () => void): void {
  showToast({
    tone: 'error',
    message: getErrorMessage(error),
    action: onRetry && { label: t('common.retry'), onPress: onRetry },
    durationMs: ERROR_TOAST_DURATION_MS,
  });
}

export function hideToast(): void {
  Toast.hide();
}
