import type { ServiceDependencies } from '@/types/dependencies';
import { createEmitter, type Emitter } from '@/utils/emitter';

import type { ColleagueChange } from './colleagueChanges';
import type { ApiClient } from '../api/client';
import type { Database } from '../database/database';
import type { FailedChange } from '../database/schema';

/** Each event is emitted after its transaction commits. */
export interface SyncEvents {
  /** Not emitted during the first sync. */
  colleagueChanges: Emitter<ColleagueChange[]>;
  changesQueued: Emitter<void>;
  changesFailed: Emitter<FailedChange[]>;
  /** The server refused changes about an erased person, and they were not kept. */
  changesDiscarded: Emitter<void>;
  syncCompleted: Emitter<void>;
}

export interface SyncContext {
  dependencies: ServiceDependencies;
  api: ApiClient;
  token: string;
  /** Refuses writes once `signal` is aborted. */
  database: Database;
  /** Aborted when the sign-in ends. */
  signal: AbortSignal;
  memberId: string;
  deviceId: string;
  events: SyncEvents;
}

export function createSyncEvents(): SyncEvents {
  return {
    colleagueChanges: createEmitter(),
    changesQueued: createEmitter(),
    changesFailed: createEmitter(),
    changesDiscarded: createEmitter(),
    syncCompleted: createEmitter(),
  };
}
