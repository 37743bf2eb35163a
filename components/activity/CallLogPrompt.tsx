import { useEffect } from 'react';

import { useDependencies } from '@/context/DependenciesContext';
import { openSheet } from '@/hooks/sheetStore';
import { useStartedCallStore } from '@/hooks/useContactActions';

import { CallFormSheet } from './CallFormSheet';

function clearStartedCall(): void {
  useStartedCallStore.setState({ startedCall: null });
}

function promptForStartedCall(): void {
  const { startedCall } = useStartedCallStore.getState();
  if (startedCall) {
    clearStartedCall();
    openSheet(<CallFormSheet subject={startedCall} />);
  }
}

/** Opens the call form once, when the user returns from a call that they started in the app. */
export function CallLogPrompt() {
  const { systemEvents } = useDependencies();

  useEffect(() => systemEvents.subscribeToForeground(promptForStartedCall), [systemEvents]);
  // The next account to sign in must not be asked about this one's call.
  useEffect(() => clearStartedCall, []);

  return null;
}
