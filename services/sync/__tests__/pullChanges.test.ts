import times from 'lodash/times';

import { countRows, findRecord } from '@/services/database/queries';
import { people } from '@/services/database/schema';
import { readDeviceState } from '@/services/deviceState.service';
import { createTestDevice, startRuntime } from '@/testing/device';
import { buildDeal, buildPerson, buildTask, COLLEAGUE_ID } from '@/testing/factories';
import { buildUpdate, collectEvents, editAsColleague, runBeforeNextResponse } from '@/testing/sync';

import { pullChanges } from '../pullChanges';

const person = buildPerson();

async function killAfterFirstPage() {
  const device = await createTestDevice({
    tables: { people: times(300, () => buildPerson()) },
    isSynced: false,
  });
  const { server, runtime } = device;
  // The first page also has the two members.
  server.store.pageSize = 122;
  runBeforeNextResponse(server, 'GET /sync', () =>
    runBeforeNextResponse(server, 'GET /sync', () => runtime.sessionManager.abortSession()),
  );
  await device.runSync();
  return device;
}

describe('pullChanges', () => {
  it('keeps the pages and the progress of an interrupted first sync', async () => {
    const { reader } = await killAfterFirstPage();

    expect(await countRows(reader, people)).toBe(120);
    expect(await readDeviceState(reader)).toMatchObject({
      first_sync_stored_count: 122,
      first_sync_total_count: 302,
      last_synced_at: null,
    });
  });

  it('asks for a smaller page after a timeout', async () => {
    const { server, runSync } = await createTestDevice();
    server.requests.length = 0;
    server.interceptOnce('GET /sync', () => ({ status: null, isTimeout: true }));

    await runSync();

    expect(server.requests.map(({ params }) => params.limit)).toEqual([undefined, 250]);
  });

  it('resumes an interrupted first sync from its cursor after a restart', async () => {
    const { server, dependencies, reader } = await killAfterFirstPage();
    server.requests.length = 0;

    const { sessionManager } = await startRuntime({ ...dependencies });
    await sessionManager.state.getState().session.agencySession.syncEngine.requestSync();

    expect(await countRows(reader, people)).toBe(300);
    expect(server.requests).toHaveLength(2);
  });

  it('stores neither the records nor the cursor of a page that fails midway', async () => {
    const tables = { people: [person], tasks: [buildTask({ assignee_id: null })] };

    const { reader } = await createTestDevice({ tables });

    expect(await countRows(reader, people)).toBe(0);
    expect(await readDeviceState(reader)).toMatchObject({ cursor: null });
  });

  it('ignores the copy of a record with a queued change until the result brings it', async () => {
    const { server, session, reader, runWrite, runSync } = await createTestDevice({
      tables: { people: [person] },
    });
    await runWrite(buildUpdate('people', person.id, { notes: 'Mine' }));
    editAsColleague(server, 'people', person.id, { notes: 'Theirs' });

    await pullChanges(session);
    expect(await findRecord(reader, 'people', person.id)).toMatchObject({ notes: 'Mine' });

    await runSync();
    expect(await findRecord(reader, 'people', person.id)).toMatchObject({ notes: 'Theirs' });
  });

  it('stores a child whose parent has not arrived', async () => {
    const deal = buildDeal();

    const { reader } = await createTestDevice({ tables: { deals: [deal] } });

    expect(await findRecord(reader, 'deals', deal.id)).toMatchObject({ stage: 'enquiry' });
  });

  it('ignores unknown tables and fields', async () => {
    const tables = { people: [{ ...person, nickname: 'Annie' }], key_loans: [buildTask()] };

    const { reader } = await createTestDevice({ tables });

    expect(await findRecord(reader, 'people', person.id)).toMatchObject({ first_name: 'Ann' });
  });

  it("reports a colleague's change after the first sync, and none during it", async () => {
    const task = buildTask({ updated_by_id: COLLEAGUE_ID });
    const { server, session, runSync } = await createTestDevice({
      tables: { tasks: [task] },
      isSynced: false,
    });
    const events = collectEvents(session.events.colleagueChanges);

    await runSync();
    editAsColleague(server, 'tasks', task.id, { title: 'Return keys' });
    await runSync();

    expect(events).toMatchObject([[{ record: { title: 'Return keys' } }]]);
  });
});
