import { countRows, findRecord } from '@/services/database/queries';
import { tasks } from '@/services/database/schema';
import { readDeviceState } from '@/services/deviceState.service';
import { createTestDevice } from '@/testing/device';
import { buildDeal, buildTask } from '@/testing/factories';
import { buildErrorResponse } from '@/testing/server/InMemoryServer';
import {
  buildTaskInsert,
  editAsColleague,
  listServerTitles,
  runBeforeNextResponse,
  waitForEvent,
} from '@/testing/sync';

import { startLiveSync } from '../startLiveSync';

const deal = buildDeal();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** SQLite and the in-memory server need no real time, so this completes all started work. */
function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function createLiveDevice() {
  const device = await createTestDevice({ tables: { deals: [deal] } });
  const stopLiveSync = startLiveSync(device.session, device.session.syncEngine);
  await flushPromises();
  device.server.requests.length = 0;
  return { ...device, stopLiveSync };
}

function listRoutes(server) {
  return server.requests.map(({ route }) => route);
}

describe('triggers', () => {
  it('pushes and then pulls after an edit', async () => {
    const { server, runWrite } = await createLiveDevice();

    await runWrite(buildTaskInsert('Collect keys'));
    await flushPromises();

    expect(listRoutes(server)).toEqual(['POST /changes', 'GET /sync']);
  });

  it.each([
    ['ready', ({ server }) => server.realtime.emit({ event: 'ready' })],
    ['sync:required', ({ server }) => server.realtime.emit({ event: 'sync:required' })],
    ['foreground', ({ dependencies }) => dependencies.systemEvents.emitForeground()],
    ['a connection', ({ dependencies }) => dependencies.systemEvents.emitConnectivity(true)],
  ])('syncs once on %s', async (_name, emitTrigger) => {
    const device = await createLiveDevice();

    emitTrigger(device);
    await flushPromises();

    expect(listRoutes(device.server)).toEqual(['GET /sync']);
  });

  it('runs one further sync for all the requests made during a sync', async () => {
    const { server, runSync } = await createLiveDevice();
    runBeforeNextResponse(
      server,
      'GET /sync',
      () => void Promise.all([runSync(), runSync(), runSync()]),
    );

    await runSync();
    await flushPromises();

    expect(listRoutes(server)).toEqual(['GET /sync', 'GET /sync']);
  });

  it('ignores triggers once stopped', async () => {
    const { server, dependencies, runWrite, stopLiveSync } = await createLiveDevice();

    stopLiveSync();
    dependencies.systemEvents.emitForeground();
    await runWrite(buildTaskInsert('Collect keys'));
    await flushPromises();

    expect(listRoutes(server)).toEqual([]);
  });
});

describe('retries and status', () => {
  it('delivers a change after one 503 without any user action', async () => {
    const { server, runWrite } = await createLiveDevice();
    server.interceptOnce('POST /changes', () => buildErrorResponse(503, 'service_unavailable'));

    await runWrite(buildTaskInsert('Collect keys'));
    await jest.advanceTimersByTimeAsync(1_000);

    expect(listServerTitles(server)).toEqual(['Collect keys']);
  });

  it.each([
    [999, 1],
    [7_000, 4],
    [63_000, 7],
    [183_000, 9],
  ])('backs off up to a minute: %i ms allow %i attempts', async (elapsedMs, expectedCount) => {
    const { server, runWrite } = await createLiveDevice();
    server.routes['POST /changes'] = () => ({ status: null });

    await runWrite(buildTaskInsert('Collect keys'));
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(server.requests).toHaveLength(expectedCount);
  });

  it('is offline after a request fails, although the system reports a connection', async () => {
    const { server, session, runWrite } = await createLiveDevice();
    server.isReachable = false;

    await runWrite(buildTaskInsert('Collect keys'));
    await flushPromises();

    expect(session.syncEngine.status.getState()).toEqual({
      isSyncing: false,
      isOffline: true,
      error: null,
    });
  });

  it('is online after a request succeeds, although the system reports no connection', async () => {
    const { dependencies, session } = await createLiveDevice();

    dependencies.systemEvents.emitConnectivity(false);
    await flushPromises();

    expect(session.syncEngine.status.getState().isOffline).toBe(false);
  });
});

describe('record events', () => {
  it('stores the record without a request and without moving the cursor', async () => {
    const { server, reader } = await createLiveDevice();
    const { cursor } = await readDeviceState(reader);

    editAsColleague(server, 'deals', deal.id, { stage: 'accepted' });
    await flushPromises();

    expect(await findRecord(reader, 'deals', deal.id)).toMatchObject({ stage: 'accepted' });
    expect(await readDeviceState(reader)).toMatchObject({ cursor });
    expect(listRoutes(server)).toEqual([]);
  });

  it('stores a burst of events in one transaction', async () => {
    const { server, session, reader } = await createLiveDevice();
    const handleCommit = jest.fn();
    session.database.subscribeToChanges(handleCommit);

    server.realtime.emit({ event: 'record:changed', table: 'tasks', record: buildTask() });
    server.realtime.emit({ event: 'record:changed', table: 'deals', record: buildDeal() });
    server.realtime.emit({ event: 'record:changed', table: 'tasks', record: buildTask() });
    await flushPromises();

    expect(await countRows(reader, tasks)).toBe(2);
    expect(handleCommit).toHaveBeenCalledTimes(1);
  });

  it('keeps "accepted" from the socket when a slow pull then brings "offer"', async () => {
    const { server, session, reader, runSync } = await createLiveDevice();
    editAsColleague(server, 'deals', deal.id, { stage: 'offer' });
    await flushPromises();
    runBeforeNextResponse(server, 'GET /sync', () => {
      editAsColleague(server, 'deals', deal.id, { stage: 'accepted' });
      return waitForEvent(session.database.subscribeToChanges);
    });

    await runSync();

    expect(await findRecord(reader, 'deals', deal.id)).toMatchObject({ stage: 'accepted' });
  });

  it('pulls a record that changes during the first sync of a new socket', async () => {
    const { server, reader } = await createLiveDevice();
    runBeforeNextResponse(server, 'GET /sync', () =>
      editAsColleague(server, 'deals', deal.id, { stage: 'accepted' }),
    );

    server.realtime.emit({ event: 'ready' });
    await flushPromises();

    expect(await findRecord(reader, 'deals', deal.id)).toMatchObject({ stage: 'accepted' });
  });
});
