import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ApiAccount } from '@/e2e/support/ApiAccount';
import { signIn } from '@/services/auth.service';
import { tasks } from '@/services/database/schema';
import { writeRecords } from '@/services/records/writeRecords';
import { reapplyFailedGroup } from '@/services/sync/failedChanges';
import { createFakeDependencies } from '@/testing/dependencies';
import { startRuntime } from '@/testing/device';
import { nodeTransport } from '@/testing/server/nodeTransport';
import { SimulatedHost } from '@/testing/simulation/SimulatedHost';
import { buildTaskInsert, buildUpdate, listFailedChanges, listQueuedChanges } from '@/testing/sync';

let photoDirectory;
let host;

beforeAll(async () => {
  photoDirectory = await mkdtemp(path.join(tmpdir(), 'fanlight-restore-'));
  host = new SimulatedHost(photoDirectory);
  await host.startHost();
});

afterAll(async () => {
  await host.stopHost();
  await rm(photoDirectory, { recursive: true });
});

async function signInAndSync({ runtime, credentials }) {
  await signIn(runtime, credentials);
  const session = runtime.sessionManager.state.getState().session.agencySession;
  await session.syncEngine.requestSync();
  return session;
}

async function createDevice({ email, password }) {
  const dependencies = createFakeDependencies({ ...nodeTransport, apiUrl: host.apiUrl });
  const runtime = await startRuntime(dependencies);
  return { runtime, reader: runtime.database.reader, credentials: { email, password } };
}

async function listTaskTitles({ reader }) {
  const rows = await reader.select().from(tasks).orderBy(tasks.title);
  return rows.map((task) => task.title);
}

async function listTitlesOnNewDevice({ credentials }) {
  const device = await createDevice(credentials);
  await signInAndSync(device);
  return listTaskTitles(device);
}

/** The backup lacks the device's sign-in, an update and an insert. Another insert is still queued. */
async function createDeviceOfRestoredServer() {
  const account = await new ApiAccount(host.apiUrl).register('Priya Shah');
  await account.createAgency('Test Lettings');
  const task = await account.insertRecord('tasks', { title: 'In the backup' });
  const restoreBackup = host.createBackup();

  const device = await createDevice(account);
  const session = await signInAndSync(device);
  await writeRecords(session, buildUpdate('tasks', task.id, { title: 'Updated later' }));
  await writeRecords(session, buildTaskInsert('Inserted later'));
  await session.syncEngine.requestSync();
  await writeRecords(session, buildTaskInsert('Queued'));

  await restoreBackup();
  await session.syncEngine.requestSync();
  await device.runtime.sessionManager.waitUntilIdle();
  return device;
}

describe('a device of a real server that is restored from a dump', () => {
  it('is signed out, and keeps its records and its queue', async () => {
    const device = await createDeviceOfRestoredServer();

    expect(device.runtime.sessionManager.state.getState()).toEqual({
      session: null,
      signOutReason: 'server_restored',
    });
    expect(await listTaskTitles(device)).toEqual(['Inserted later', 'Queued', 'Updated later']);
    expect(await listQueuedChanges(device.reader)).toMatchObject([
      { payload: { title: 'Queued' } },
    ]);
  });

  it('sends its queue after a sign-in, and offers the work that the backup lacks', async () => {
    const device = await createDeviceOfRestoredServer();

    await signInAndSync(device);

    expect(await listTaskTitles(device)).toEqual(['In the backup', 'Queued']);
    expect(await listTitlesOnNewDevice(device)).toEqual(['In the backup', 'Queued']);
    expect(await listFailedChanges(device.reader)).toMatchObject([
      { op: 'update', payload: { title: 'Updated later' }, error_code: 'database_restored' },
      { op: 'insert', payload: { title: 'Inserted later' }, error_code: 'database_restored' },
    ]);
  });

  it('puts that work back on the server with Use mine', async () => {
    const device = await createDeviceOfRestoredServer();
    const session = await signInAndSync(device);
    const [update, insert] = await listFailedChanges(device.reader);

    await writeRecords(session, (writer) => reapplyFailedGroup(writer, update.group_id));
    await writeRecords(session, (writer) => reapplyFailedGroup(writer, insert.group_id));
    await session.syncEngine.requestSync();

    expect(await listTitlesOnNewDevice(device)).toEqual([
      'Inserted later',
      'Queued',
      'Updated later',
    ]);
    expect(await listFailedChanges(device.reader)).toEqual([]);
  });
});
