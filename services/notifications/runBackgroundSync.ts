import type { ServiceDependencies } from '@/types/dependencies';

import { getNotifier } from './Notifier';
import { loadRuntime } from '../runtime';
import { uploadPhotos } from '../sync/uploadPhotos';

/** Brings records, reminders and notices up to date while the app is closed. */
export async function runBackgroundSync(dependencies: ServiceDependencies): Promise<void> {
  const { sessionManager } = await loadRuntime(dependencies);
  const session = sessionManager.state.getState().session?.agencySession;
  if (!session) {
    return;
  }
  const notifier = getNotifier(session);
  await session.syncEngine.requestSync();
  await notifier.updateNotifications();
  await uploadPhotos(session);
  // If the sync ended the session, the wipe must finish before the system suspends the app.
  await sessionManager.waitUntilIdle();
}
