import { findRecord } from '@/services/database/queries';
import { stageChanges } from '@/services/database/schema';
import { createTestDevice, signInDevice } from '@/testing/device';
import { ADMIN_ID, buildDeal, buildPerson, buildTask, COLLEAGUE_ID } from '@/testing/factories';
import { buildErrorResponse } from '@/testing/server/InMemoryServer';
import {
  buildTaskInsert,
  buildUpdate,
  editAsColleague,
  listFailedChanges,
  listServerTitles,
  runBeforeNextResponse,
} from '@/testing/sync';

import { reapplyWorkLostInRestore } from '../failedChanges';
import { startLiveSync } from '../startLiveSync';

const person = buildPerson({
  notes: 'In the backup',
  marketing_consent_at: '2026-06-03T00:00:00+00:00',
});
const deal = buildDeal();
const editNotes = buildUpdate('people', person.id, { notes: 'After the backup' });

/** Syncs `operation` after a backup is taken. */
async function createDeviceAheadOfBackup(operation) {
  const device = await createTestDevice({ tables: { people: [person], deals: [deal] } });
  const restoreBackup = device.server.store.createBackup();
  const { value: recordId } = await device.runWrite(operation);
  await device.runSync();
  return { ...device, recordId, restoreBackup };
}

describe('a sync after the server is restored', () => {
  it("takes the server's older copy and offers only the fields that differ", async () => {
    const { reader, restoreBackup, runSync } = await createDeviceAheadOfBackup(editNotes);

    restoreBackup();
    await runSync();

    const failures = await listFailedChanges(reader);
    expect(await findRecord(reader, 'people', person.id)).toMatchObject({ notes: 'In the backup' });
    expect(failures).toMatchObject([{ op: 'update', error_code: 'database_restored' }]);
    expect(failures[0].payload).toEqual({ notes: 'After the backup' });
  });

  it('offers the work after the sign-in that the restored server demands', async () => {
    const { server, dependencies, reader, restoreBackup, runSync } =
      await createDeviceAheadOfBackup(editNotes);
    restoreBackup();
    server.interceptOnce('GET /sync', () => buildErrorResponse(401, 'server_restored'));
    await runSync();

    await signInDevice(server, dependencies, { memberId: ADMIN_ID });

    expect(await listFailedChanges(reader)).toMatchObject([
      { payload: { notes: 'After the backup' } },
    ]);
  });

  it('removes an own record that the server lacks, and offers it', async () => {
    const { reader, recordId, restoreBackup, runSync } = await createDeviceAheadOfBackup(
      buildTaskInsert('Collect keys'),
    );

    restoreBackup();
    await runSync();

    expect(await findRecord(reader, 'tasks', recordId)).toBeNull();
    expect(await listFailedChanges(reader)).toMatchObject([
      { op: 'insert', payload: { title: 'Collect keys' } },
    ]);
  });

  it("removes a colleague's lost work without offering it", async () => {
    const { server, reader, restoreBackup, runSync } = await createDeviceAheadOfBackup(
      async () => {},
    );
    const task = buildTask({ created_by_id: COLLEAGUE_ID, updated_by_id: COLLEAGUE_ID });
    server.store.putRecord('tasks', task);
    editAsColleague(server, 'people', person.id, { notes: 'Theirs' });
    await runSync();

    restoreBackup();
    await runSync();

    expect(await findRecord(reader, 'tasks', task.id)).toBeNull();
    expect(await findRecord(reader, 'people', person.id)).toMatchObject({ notes: 'In the backup' });
    expect(await listFailedChanges(reader)).toEqual([]);
  });

  it('offers a lost edit as a conflict if a colleague has edited the restored record', async () => {
    const { server, reader, restoreBackup, runSync } = await createDeviceAheadOfBackup(editNotes);
    restoreBackup();
    editAsColleague(server, 'people', person.id, { notes: 'Theirs' });

    await runSync();

    expect(await findRecord(reader, 'people', person.id)).toMatchObject({ notes: 'Theirs' });
    expect(await listFailedChanges(reader)).toMatchObject([
      { error_code: 'conflict', payload: { notes: 'After the backup' } },
    ]);
  });

  it('offers nothing for an edit that is in the backup, and that a colleague has replaced', async () => {
    const { server, reader, restoreBackup, runSync } = await createDeviceAheadOfBackup(
      async () => {},
    );
    restoreBackup();
    editAsColleague(server, 'people', person.id, { notes: 'Theirs' });

    await runSync();

    expect(await listFailedChanges(reader)).toEqual([]);
  });

  it('offers a lost stage move, but not its history row', async () => {
    const { reader, restoreBackup, runSync } = await createDeviceAheadOfBackup(
      buildUpdate('deals', deal.id, { stage: 'offer' }),
    );

    restoreBackup();
    await runSync();

    expect((await listFailedChanges(reader)).map(({ payload }) => payload)).toEqual([
      { stage: 'offer' },
    ]);
    expect(await reader.select().from(stageChanges)).toEqual([]);
  });

  it('sends a queued edit, and still offers the lost edit of the same record', async () => {
    const { server, reader, restoreBackup, runWrite, runSync } =
      await createDeviceAheadOfBackup(editNotes);
    await runWrite(buildUpdate('people', person.id, { first_name: 'Anne' }));

    restoreBackup();
    await runSync();

    expect(server.store.listRecords('people')).toMatchObject([
      { first_name: 'Anne', notes: 'In the backup' },
    ]);
    expect((await listFailedChanges(reader)).map(({ payload }) => payload)).toEqual([
      { notes: 'After the backup' },
    ]);
  });

  it('offers the whole of a lost record that also has a queued edit', async () => {
    const { reader, recordId, restoreBackup, runWrite, runSync } = await createDeviceAheadOfBackup(
      buildTaskInsert('Collect keys'),
    );
    await runWrite(buildUpdate('tasks', recordId, { done: true }));

    restoreBackup();
    await runSync();

    expect(await listFailedChanges(reader)).toMatchObject([
      { op: 'insert', payload: { title: 'Collect keys', done: true } },
      { op: 'update', error_code: 'not_found' },
    ]);
  });

  it('continues after an interruption, and offers each record once', async () => {
    const { server, reader, restoreBackup, runSync } = await createDeviceAheadOfBackup(editNotes);
    restoreBackup();
    server.store.pageSize = 3;
    runBeforeNextResponse(server, 'GET /sync', () =>
      runBeforeNextResponse(server, 'GET /sync', () =>
        server.interceptOnce('GET /sync', () => buildErrorResponse(429, 'too_many_attempts')),
      ),
    );

    await runSync();
    await runSync();

    expect(await listFailedChanges(reader)).toHaveLength(1);
    expect(await findRecord(reader, 'deals', deal.id)).toMatchObject({ stage: 'enquiry' });
  });

  it('keeps a record that arrives on the socket while the restored server is pulled', async () => {
    const { server, session, reader, restoreBackup, runSync } =
      await createDeviceAheadOfBackup(editNotes);
    const task = buildTask();
    restoreBackup();
    runBeforeNextResponse(server, 'GET /sync', () => server.store.putRecord('tasks', task));

    startLiveSync(session, session.syncEngine);
    server.realtime.emit({ event: 'ready' });
    await runSync();

    expect(await findRecord(reader, 'tasks', task.id)).toMatchObject({ title: 'Collect keys' });
  });
});

describe('reapplyWorkLostInRestore', () => {
  it('sends a lost record before the lost edit that refers to it', async () => {
    const { server, session, reader, restoreBackup, runSync } = await createDeviceAheadOfBackup(
      async (writer) => {
        const applicantId = await writer.insertRecord('people', {
          first_name: 'Tom',
          last_name: 'Ashby',
          roles: [],
          phones: [],
          emails: [],
          postcode_districts: [],
          marketing_consent: 'not_asked',
          owner_id: ADMIN_ID,
        });
        await buildUpdate('deals', deal.id, { applicant_id: applicantId })(writer);
        await buildTaskInsert('Call Tom')(writer);
      },
    );
    restoreBackup();
    await runSync();
    server.requests.length = 0;

    await reapplyWorkLostInRestore(session);
    await runSync();

    expect(server.requests[0].body.changes).toMatchObject([
      { table: 'people' },
      { table: 'tasks' },
      { table: 'deals' },
    ]);
    expect(listServerTitles(server)).toEqual(['Call Tom']);
    expect(await listFailedChanges(reader)).toEqual([]);
  });
});
