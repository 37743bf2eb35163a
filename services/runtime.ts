import type { ServiceDependencies } from '@/types/dependencies';

import { type Database, openDatabase } from './database/database';
import { ensureDeviceState } from './deviceState.service';
import { PreferenceStore } from './preferences.service';
import { SessionManager } from './session/SessionManager';

/** The objects that live as long as the app's process. */
export interface Runtime {
  dependencies: ServiceDependencies;
  database: Database;
  preferences: PreferenceStore;
  sessionManager: SessionManager;
}

const runtimes = new WeakMap<ServiceDependencies, Promise<Runtime>>();

export async function createRuntime(dependencies: ServiceDependencies): Promise<Runtime> {
  const connection = await dependencies.openConnection();
  try {
    const database = await openDatabase(connection);
    await database.runTransaction((transaction) =>
      ensureDeviceState(transaction, dependencies.generateId()),
    );

    const preferences = new PreferenceStore(database);
    await preferences.loadPreferences();
    const sessionManager = new SessionManager(dependencies, database, preferences);
    await sessionManager.restoreSession();
    return { dependencies, database, preferences, sessionManager };
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** Returns the one runtime that the screens and the background task share. A failure is retried. */
export function loadRuntime(dependencies: ServiceDependencies): Promise<Runtime> {
  let runtime = runtimes.get(dependencies);
  if (!runtime) {
    runtime = createRuntime(dependencies);
    runtimes.set(dependencies, runtime);
    runtime.catch(() => runtimes.delete(dependencies));
  }
  return runtime;
}
