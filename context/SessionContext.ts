import { createContext } from 'react';
import { useStore } from 'zustand';

import type { AgencySession, SessionState } from '@/services/session/types';

import { useRuntime } from './RuntimeContext';
import { useRequiredContext } from './useRequiredContext';

export const AgencySessionContext = createContext<AgencySession | null>(null);

/** For the screens of a signed-in member. */
export function useAgencySession(): AgencySession {
  return useRequiredContext(AgencySessionContext, 'AgencySessionContext');
}

export function useSessionState(): SessionState {
  return useStore(useRuntime().sessionManager.state);
}
