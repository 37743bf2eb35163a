import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { SyncContext } from './context';
import { runSyncPhases } from './runSyncPhases';
import { ApiError, isConnectionError } from '../api/ApiError';

export interface SyncStatus {
  isSyncing: boolean;
  isOffline: boolean;
  /** Why the last sync failed, or null if it succeeded or only lacked a connection. */
  error: unknown;
}

const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Runs one sync at a time, and retries with backoff after a failure. */
export class SyncEngine {
  readonly status = createStore<SyncStatus>(() => ({
    isSyncing: false,
    isOffline: false,
    error: null,
  }));
  private readonly mutex = new Mutex();
  private waitingSync: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly context: SyncContext) {
    context.signal.addEventListener('abort', () => clearTimeout(this.retryTimer));
  }

  /** Resolves when a sync that started after this call has ended. It never rejects. */
  requestSync(): Promise<void> {
    this.waitingSync ??= this.mutex.runExclusive(() => {
      this.waitingSync = null;
      return this.runSync();
    });
    return this.waitingSync;
  }

  private async runSync(): Promise<void> {
    if (this.context.signal.aborted) {
      return;
    }
    clearTimeout(this.retryTimer);
    this.status.setState({ isSyncing: true });
    try {
      await runSyncPhases(this.context);
      this.failureCount = 0;
      this.status.setState({ isSyncing: false, isOffline: false, error: null });
      this.context.events.syncCompleted.emit();
    } catch (error) {
      this.handleFailure(error);
    }
  }

  private handleFailure(error: unknown): void {
    if (this.context.signal.aborted) {
      return;
    }
    if (!(error instanceof ApiError)) {
      this.context.dependencies.reportError(error);
    }
    const isOffline = isConnectionError(error);
    this.status.setState({ isSyncing: false, isOffline, error: isOffline ? null : error });

    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => this.requestSync(), delayMs);
  }
}
