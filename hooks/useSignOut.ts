import { useRuntime } from '@/context/RuntimeContext';
import { useAgencySession } from '@/context/SessionContext';
import { t } from '@/locales';
import { countUnsentWork } from '@/services/account.service';
import { signOut } from '@/services/auth.service';
import type { Runtime } from '@/services/runtime';
import type { AgencySession } from '@/services/session/types';
import { formatUnsentWarning } from '@/utils/unsentWork';

import { requestConfirmation } from './dialogStore';
import { showErrorToast } from './toast';

function confirmSignOut(unsentWarning: string | null): Promise<boolean> {
  if (unsentWarning === null) {
    return requestConfirmation({
      title: t('settings.signOut.title'),
      message: t('settings.signOut.message'),
      confirmLabel: t('auth.signOut'),
    });
  }
  return requestConfirmation({
    title: t('settings.signOut.unsentTitle'),
    message: unsentWarning,
    confirmLabel: t('settings.signOut.unsentConfirm'),
    cancelLabel: t('settings.signOut.unsentCancel'),
    isDestructive: true,
  });
}

async function requestSignOut(runtime: Runtime, session: AgencySession): Promise<void> {
  const unsentWork = await countUnsentWork(session.database.reader);
  if (await confirmSignOut(formatUnsentWarning(unsentWork))) {
    await signOut(runtime, session);
  }
}

/** Returns a function that signs out after a confirmation, which lists any unsent work. */
export function useSignOut(): () => Promise<void> {
  const runtime = useRuntime();
  const session = useAgencySession();
  return () => requestSignOut(runtime, session).catch(showErrorToast);
}
