import { randomUUID } from 'node:crypto';

import { ApiAccount } from '@/e2e/support/ApiAccount';
import { signIn } from '@/services/auth.service';
import { findRecord } from '@/services/database/queries';
import { stageChanges, tasks } from '@/services/database/schema';
import { pickWritableFields } from '@/services/records/payloads';
import { writeRecords } from '@/services/records/writeRecords';
import { createEmitter } from '@/utils/emitter';

import { createFakeDependencies } from '../../dependencies';
import { startRuntime } from '../../device';
import { startRealServer } from '../../realServer';
import { buildInsertPayload, INSERTABLE_TABLES } from '../../simulation/randomEdits';
import { buildGroup, buildTaskInsert, buildUpdate, listFailedChanges, waitForEvent } from '../../sync';
import { InMemoryServer } from '../InMemoryServer';
import { nodeTransport } from '../nodeTransport';

let realServer;

beforeAll(async () => {
  realServer = await startRealServer();
});
afterAll(() => realServer.stop());

async function createDevice(transport, { email, password }) {
  const runtime = await startRuntime(createFakeDependencies(transport));
  await signIn(runtime, { email, password });
  const session = runtime.sessionManager.state.getState().session.agencySession;
  const runSync = () => session.syncEngine.requestSync();
  await runSync();
  return { ...session, reader: session.database.reader, runSync, runWrite: async (operation) => (await writeRecords(session, operation)).value };
}

function createInMemoryDevices() {
  const server = new InMemoryServer();
  return Promise.all(['priya@example.com', 'megan@example.com'].map((email) => createDevice(server, { email })));
}

async function createRealDevices() {
  const { apiUrl } = realServer;
  const admin = await new ApiAccount(apiUrl).register('Priya Shah');
  await admin.createAgency('Test Lettings');
  const colleague = await new ApiAccount(apiUrl).register('Megan Cole');
  await colleague.joinAgency(admin.inviteCode);
  return Promise.all([admin, colleague].map((account) => createDevice({ ...nodeTransport, apiUrl }, account)));
}

async function insertEveryTable(writer) {
  const ids = { members: writer.memberId };
  for (const table of INSERTABLE_TABLES) {
    ids[table] = await writer.insertRecord(table, await buildInsertPayload(table, 'Text', async (target) => ids[target]));
  }
  return ids;
}

function buildChange(fields) {
  return { id: randomUUID(), table: 'tasks', record_id: randomUUID(), op: 'insert', payload: { title: 'Collect keys' }, created_at: '2027-01-04T09:00:00.000Z', ...fields };
}

function postChanges({ api, deviceId }, changes, headers = {}) {
  return api.post('/changes', { device_id: deviceId, changes }, { headers, validateStatus: () => true });
}

describe.each([
  ['the in-memory server', createInMemoryDevices],
  ['the real server', createRealDevices],
])('%s', (_name, createDevices) => {
  it('returns only the records after a cursor', async () => {
    const [device] = await createDevices();
    const { data: firstPage } = await device.api.get('/sync');
    await postChanges(device, [buildChange()]);

    const { data: page } = await device.api.get('/sync', { params: { since: firstPage.cursor } });

    expect(firstPage).toMatchObject({ total_count: 2, has_more: false });
    expect(Object.values(page.tables).flat()).toMatchObject([{ title: 'Collect keys' }]);
  });

  it('answers a repeated change with its first result', async () => {
    const [device] = await createDevices();
    const change = buildChange();

    const firstResponse = await postChanges(device, [change]);
    const secondResponse = await postChanges(device, [change]);

    expect(firstResponse.data.results).toMatchObject([{ change_id: change.id, status: 'applied', error: null }]);
    expect(secondResponse.data).toEqual(firstResponse.data);
  });

  it.each([
    ['the same device', 0, 200, { status: 'applied', record: { title: 'Return keys' } }],
    ['another device', 1, 409, { status: 'conflict', record: { title: 'Collect keys' } }],
  ])('compares a stale base from %s with the last writer', async (_sender, senderIndex, expectedStatus, expectedResult) => {
    const devices = await createDevices();
    const insert = buildChange();
    await postChanges(devices[0], [insert]);

    const { status, data } = await postChanges(devices[senderIndex], [
      buildChange({ op: 'update', record_id: insert.record_id, payload: { title: 'Return keys' } }),
    ]);

    expect([status, data.results]).toMatchObject([expectedStatus, [expectedResult]]);
  });

  it('rejects an update of an unknown record, and applies the next change', async () => {
    const [device] = await createDevices();

    const { status, data } = await postChanges(device, [buildChange({ op: 'update' }), buildChange()]);

    expect(status).toBe(200);
    expect(data.results).toMatchObject([{ status: 'rejected', record: null, error: { code: 'not_found' } }, { status: 'applied' }]);
  });

  it('refuses the changes of another database epoch', async () => {
    const [device] = await createDevices();

    const { status, data } = await postChanges(device, [buildChange()], { 'Fanlight-Database-Epoch': randomUUID() });

    expect([status, data.code]).toEqual([412, 'database_restored']);
  });

  it('applies no change of a group with a conflict', async () => {
    const [device, colleague] = await createDevices();
    const id = await device.runWrite(buildTaskInsert('Collect keys'));
    await device.runSync();
    await colleague.runSync();
    await colleague.runWrite(buildUpdate('tasks', id, { title: 'Theirs' }));
    await colleague.runSync();

    await device.runWrite(buildGroup(buildTaskInsert('Follow up'), buildUpdate('tasks', id, { title: 'Mine' })));
    await device.runSync();

    expect(await device.reader.select().from(tasks)).toMatchObject([{ title: 'Theirs' }]);
    expect(await listFailedChanges(device.reader)).toMatchObject([{ error_code: 'group_failed' }, { error_code: 'conflict' }]);
  });

  it("replaces a device's predicted StageChange with its own", async () => {
    const [{ reader, runWrite, runSync }] = await createDevices();
    const ids = await runWrite(insertEveryTable);

    await runWrite(buildUpdate('deals', ids.deals, { stage: 'offer' }));
    await runSync();

    expect(await reader.select().from(stageChanges)).toMatchObject([{ from_stage: 'enquiry', to_stage: 'offer', updated_at: expect.any(String) }]);
  });

  it("sends a change to a colleague's socket", async () => {
    const [device, { dependencies, token }] = await createDevices();
    const events = createEmitter();
    const readyEvent = waitForEvent(events.subscribe);
    const connection = dependencies.connectRealtime({ apiUrl: dependencies.apiUrl, token, onEvent: events.emit, onDisconnect: jest.fn() });
    connection.reconnect();
    expect(await readyEvent).toEqual({ event: 'ready' });

    const [event] = await Promise.all([waitForEvent(events.subscribe), postChanges(device, [buildChange()])]);
    connection.close();

    expect(event).toMatchObject({ event: 'record:changed', table: 'tasks', record: { title: 'Collect keys' } });
  });
});

describe("a device with the real server's rules", () => {
  it('saves a note without its NUL, and the two tasks queued after it', async () => {
    const [device, colleague] = await createRealDevices();
    const ids = await device.runWrite(insertEveryTable);
    await device.runWrite(buildUpdate('activities', ids.activities, { body: 'Chain\u0000 free' }));
    await device.runWrite(buildTaskInsert('First'));
    await device.runWrite(buildTaskInsert('Second'));

    await device.runSync();
    await colleague.runSync();

    expect(await findRecord(device.reader, 'activities', ids.activities)).toMatchObject({ body: 'Chain free' });
    expect(await colleague.reader.select().from(tasks).orderBy(tasks.title)).toMatchObject([{ title: 'First' }, { title: 'Second' }, { title: 'Text' }]);
  });

  it.each(INSERTABLE_TABLES)('can send a stored record of %s again, as after a restore', async (table) => {
    const [device] = await createRealDevices();
    const ids = await device.runWrite(insertEveryTable);
    await device.runSync();
    const payload = pickWritableFields(table, await findRecord(device.reader, table, ids[table]));

    const { data } = await postChanges(device, [buildChange({ table, payload })]);

    expect(data.results).toMatchObject([{ status: 'applied', error: null }]);
  });
});
