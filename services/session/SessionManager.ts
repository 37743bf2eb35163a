import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { ServiceDependencies } from '@/types/dependencies';
import type { Identity } from '@/types/records';

import type { Database } from '../database/database';
import type { DeviceState } from '../database/schema';
import { readDeviceState, updateDeviceState } from '../deviceState.service';
import type { PreferenceStore } from '../preferences.service';
import { clearAgencyData, wipeDevice } from './clearDevice';
import { createSession } from './createSession';
import type { SessionState, SignOutReason } from './types';

const TOKEN_KEY = 'session_token';

function isQueueOfAnotherMember(state: DeviceState, identity: Identity): boolean {
  return (
    state.queue_agency_id !== null &&
    (state.queue_account_id !== identity.account.id ||
      state.queue_agency_id !== identity.agency?.id)
  );
}

/** Owns the saved sign-in, and what happens to local data when it starts and ends. */
export class SessionManager {
  readonly state = createStore<SessionState>(() => ({ session: null, signOutReason: null }));
  /** Stops a new sign-in from starting before the previous one's data is cleared. */
  private readonly mutex = new Mutex();

  constructor(
    private readonly dependencies: ServiceDependencies,
    private readonly database: Database,
    private readonly preferences: PreferenceStore,
  ) {}

  /** Resumes the saved sign-in without the network, or completes an interrupted sign-out. */
  async restoreSession(): Promise<void> {
    const token = await this.dependencies.secureStore.readValue(TOKEN_KEY);
    const { identity } = await readDeviceState(this.database.reader);

    if (token && identity) {
      await this.replaceCurrentSession(token, identity);
    } else if (token) {
      // The iOS keychain also keeps a token after the app is reinstalled.
      await this.clearLocalData('signed_out');
    } else if (identity) {
      await this.clearLocalData('token_expired');
    }
  }

  startSession(token: string, identity: Identity): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (isQueueOfAnotherMember(await readDeviceState(this.database.reader), identity)) {
        this.abortSession();
        await this.clearLocalData('signed_out');
      }
      await this.database.runTransaction((transaction) =>
        updateDeviceState(transaction, {
          identity,
          queue_account_id: identity.account.id,
          queue_agency_id: identity.agency?.id ?? null,
        }),
      );
      await this.dependencies.secureStore.writeValue(TOKEN_KEY, token);
      await this.replaceCurrentSession(token, identity);
    });
  }

  endSession(reason: SignOutReason): Promise<void> {
    this.clearCurrentSession(reason);
    return this.mutex.runExclusive(() => {
      // A `startSession` that held the mutex has activated another session since.
      if (this.state.getState().session) {
        this.clearCurrentSession(reason);
      }
      return this.clearLocalData(reason);
    });
  }

  /** Stops the session's requests, timers and writes. The saved sign-in is kept. */
  abortSession(): void {
    this.state.getState().session?.abortController.abort();
  }

  waitUntilIdle(): Promise<void> {
    return this.mutex.waitForUnlock();
  }

  private async replaceCurrentSession(token: string, identity: Identity): Promise<void> {
    const { dependencies, database } = this;
    const session = createSession({
      dependencies,
      database,
      token,
      identity,
      deviceId: (await readDeviceState(database.reader)).device_id,
      onTokenRefused: (reason) => this.endSession(reason).catch(dependencies.reportError),
    });
    this.abortSession();
    this.state.setState({ session, signOutReason: null });
  }

  private clearCurrentSession(reason: SignOutReason): void {
    this.abortSession();
    this.state.setState({ session: null, signOutReason: reason });
  }

  /** The order of the steps tells `restoreSession` which of the two to finish after a crash. */
  private async clearLocalData(reason: SignOutReason): Promise<void> {
    const { dependencies, database } = this;
    if (reason === 'server_restored') {
      // The records are the only copy of the work that the server's backup lacks.
      return;
    }
    if (reason === 'token_expired') {
      await dependencies.secureStore.deleteValue(TOKEN_KEY);
      await clearAgencyData(database, dependencies);
    } else {
      await wipeDevice(database, dependencies);
      await dependencies.secureStore.deleteValue(TOKEN_KEY);
      await this.preferences.loadPreferences();
    }
  }
}
