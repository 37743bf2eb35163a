import { type WriteOperation, writeRecords } from '@/services/records/writeRecords';
import { loadRuntime, type Runtime } from '@/services/runtime';
import type { RemoteTables } from '@/types/records';

import { createFakeDependencies, type FakeDependencies } from './dependencies';
import { ADMIN_ID } from './factories';
import { InMemoryServer } from './server/InMemoryServer';

export interface TestDeviceOptions {
  /** The records of a new server. */
  tables?: RemoteTables;
  /** The server of another device. */
  server?: InMemoryServer;
  memberId?: string;
  /** False stops before the first sync. */
  isSynced?: boolean;
}

const startedRuntimes: Runtime[] = [];

afterEach(() => {
  startedRuntimes.splice(0).forEach((runtime) => runtime.sessionManager.abortSession());
});

/** Launches the app's services. Their timers stop after the test. */
export async function startRuntime(dependencies: FakeDependencies): Promise<Runtime> {
  const runtime = await loadRuntime(dependencies);
  startedRuntimes.push(runtime);
  return runtime;
}

export async function signInDevice(
  server: InMemoryServer,
  dependencies: FakeDependencies,
  { memberId = ADMIN_ID, isSynced = true }: TestDeviceOptions,
) {
  const runtime = await startRuntime(dependencies);
  await runtime.sessionManager.startSession(memberId, server.buildIdentity(memberId));
  const session = runtime.sessionManager.state.getState().session!.agencySession!;
  if (isSynced) {
    await session.syncEngine.requestSync();
  }

  return {
    server,
    dependencies,
    runtime,
    session,
    reader: session.database.reader,
    runSync: () => session.syncEngine.requestSync(),
    runWrite: <Value>(operation: WriteOperation<Value>) => writeRecords(session, operation),
  };
}

/** A signed-in phone without screens. It syncs only when a test calls `runSync`. */
export function createTestDevice(options: TestDeviceOptions = {}) {
  const server = options.server ?? new InMemoryServer(options.tables);
  return signInDevice(server, createFakeDependencies(server), options);
}
