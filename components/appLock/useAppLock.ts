import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesContext';
import { useSessionState } from '@/context/SessionContext';
import { showToast } from '@/hooks/toast';
import { usePreference } from '@/hooks/usePreference';
import type { AuthenticationResult } from '@/types/device/appLock';
import { enterBackground, enterForeground, type LockState } from '@/utils/appLock';

const NO_PASSCODE_TOAST_DURATION_MS = 8_000;

interface AppLock {
  status: LockState['status'];
  requestUnlock: () => void;
}

export function useAppLock(): AppLock {
  const { t } = useTranslation();
  const { appLockDevice, systemEvents, reportError } = useDependencies();
  const { session } = useSessionState();
  const [isEnabled, setIsEnabled] = usePreference('isAppLockEnabled');
  const isActive = isEnabled && session !== null;
  const [state, setState] = useState<LockState>({ status: isActive ? 'locked' : 'unlocked' });

  // A session can end while the app is locked. The next sign-in then starts unlocked.
  if (!isActive && state.status !== 'unlocked') {
    setState({ status: 'unlocked' });
  }

  function handleAuthentication(result: AuthenticationResult): void {
    if (result === 'authenticated') {
      setState({ status: 'unlocked' });
    } else if (result === 'no_passcode') {
      // Removing a phone's passcode requires that passcode, which would also have unlocked the app.
      setIsEnabled(false);
      showToast({
        tone: 'warning',
        message: t('appLock.turnedOff'),
        durationMs: NO_PASSCODE_TOAST_DURATION_MS,
      });
    }
  }

  function requestUnlock(): void {
    appLockDevice
      .authenticateUser(t('appLock.unlockPrompt'))
      .then(handleAuthentication, reportError);
  }

  const handleLock = useEffectEvent(requestUnlock);

  useEffect(() => {
    if (state.status === 'locked') {
      handleLock();
    }
  }, [state.status]);

  useEffect(() => {
    if (!isActive) {
      return;
    }
    appLockDevice.setPreviewHidden(true).catch(reportError);
    const unsubscribeFromBackground = appLockDevice.subscribeToBackground(() => {
      // React may not run the updater until the app resumes, so the time is read here.
      const nowMs = Date.now();
      setState((current) => enterBackground(current, nowMs));
    });
    const unsubscribeFromForeground = systemEvents.subscribeToForeground(() => {
      const nowMs = Date.now();
      setState((current) => enterForeground(current, nowMs));
    });
    return () => {
      unsubscribeFromBackground();
      unsubscribeFromForeground();
      appLockDevice.setPreviewHidden(false).catch(reportError);
    };
  }, [isActive, appLockDevice, systemEvents, reportError]);

  return { status: state.status, requestUnlock };
}
