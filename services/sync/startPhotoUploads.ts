import type { Unsubscribe } from '@/types/device/system';

import type { SyncContext } from './context';
import { uploadPhotos } from './uploadPhotos';

// A retry resends a whole photo, so the delays are longer than the sync's.
const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Uploads when the queue changes, after each sync, and with backoff after a failure. */
export function startPhotoUploads(
  context: SyncContext,
  onRefused: (refusedCount: number) => void,
): Unsubscribe {
  let isStopped = false;
  let isRunning = false;
  let isRequested = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runUploads(): Promise<void> {
    clearTimeout(retryTimer);
    const { refusedCount, shouldRetry } = await uploadPhotos(context);
    if (isStopped) {
      return;
    }
    if (refusedCount > 0) {
      onRefused(refusedCount);
    }
    if (shouldRetry) {
      const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
      retryTimer = setTimeout(requestUploads, delayMs);
    }
    failureCount = shouldRetry ? failureCount + 1 : 0;
  }

  /** Any number of requests during a run cause one further run. */
  async function requestUploads(): Promise<void> {
    isRequested = true;
    while (isRequested && !isRunning && !isStopped) {
      isRequested = false;
      isRunning = true;
      await runUploads();
      isRunning = false;
    }
  }

  const subscriptions = [
    context.events.syncCompleted.subscribe(requestUploads),
    context.database.subscribeToChanges(
      (tableNames) => tableNames.has('photo_uploads') && requestUploads(),
    ),
  ];

  function stopUploads(): void {
    isStopped = true;
    clearTimeout(retryTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  context.signal.addEventListener('abort', stopUploads);
  void requestUploads();
  return stopUploads;
}
