import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { Preferences } from '@/constants/preferences';
import { useRuntime } from '@/context/RuntimeContext';

import { showErrorToast } from './toast';

export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const { preferences } = useRuntime();
  const value = useStore(preferences.state, (state) => state[key]);
  const setValue = useCallback(
    (newValue: Preferences[Key]) =>
      void preferences.savePreferences({ [key]: newValue }).catch(showErrorToast),
    [preferences, key],
  );
  return [value, setValue];
}
