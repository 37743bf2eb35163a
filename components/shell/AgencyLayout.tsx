import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { AgencySessionContext, useSessionState } from '@/context/SessionContext';
import { dismissDialog } from '@/hooks/dialogStore';
import { createQueryClient, invalidateTables } from '@/hooks/queryClient';
import { hideToast } from '@/hooks/toast';
import type { AgencySession } from '@/services/session/types';
import { startLiveSync } from '@/services/sync/startLiveSync';

import { AgencyNavigator } from './AgencyNavigator';

function AgencyProvider({ session }: { session: AgencySession }) {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      session.database.subscribeToChanges((tableNames) =>
        invalidateTables(queryClient, tableNames),
      ),
    [session, queryClient],
  );

  useEffect(() => startLiveSync(session, session.syncEngine), [session]);

  // A toast or dialog can show the agency's data, so neither outlasts the session.
  useEffect(() => hideToast, []);
  useEffect(() => dismissDialog, []);

  return (
    <AgencySessionContext value={session}>
      <QueryClientProvider client={queryClient}>
        <AgencyNavigator />
      </QueryClientProvider>
    </AgencySessionContext>
  );
}

export function AgencyLayout() {
  const agencySession = useSessionState().session?.agencySession;
  return agencySession ? (
    <AgencyProvider key={agencySession.token} session={agencySession} />
  ) : null;
}
