import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CLOCK_POLL_INTERVAL_MS = 5_000;

const listeners = new Set<() => void>();
let stopClock: (() => void) | undefined;

function startClock(): () => void {
  const notifyListeners = (): void => listeners.forEach((listener) => listener());
  const timer = setInterval(notifyListeners, CLOCK_POLL_INTERVAL_MS);
  // Timers do not run in the background.
  const appStateSubscription = AppState.addEventListener('change', notifyListeners);
  return () => {
    clearInterval(timer);
    appStateSubscription.remove();
  };
}

function subscribeToClock(listener: () => void): () => void {
  listeners.add(listener);
  stopClock ??= startClock();
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      stopClock?.();
      stopClock = undefined;
    }
  };
}

/** Returns the start of the current minute, and renders again when it changes. */
export function useNow(): Date {
  const minuteStart = useSyncExternalStore(subscribeToClock, () => new Date().setUTCSeconds(0, 0));
  return useMemo(() => new Date(minuteStart), [minuteStart]);
}

/** Returns the start of the local day, and renders again after midnight. */
export function useToday(): Date {
  const dayStart = useSyncExternalStore(subscribeToClock, () => new Date().setHours(0, 0, 0, 0));
  return useMemo(() => new Date(dayStart), [dayStart]);
}
