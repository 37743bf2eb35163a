import times from 'lodash/times';

import { findRecord } from '@/services/database/queries';
import { appointmentPeople, stageChanges } from '@/services/database/schema';
import { createTestDevice } from '@/testing/device';
import { ADMIN_ID, buildDeal, buildPerson, buildProperty, buildTask } from '@/testing/factories';
import { buildErrorResponse } from '@/testing/server/InMemoryServer';
import {
  buildGroup,
  buildTaskInsert,
  buildUpdate,
  collectEvents,
  dropNextResponse,
  editAsColleague,
  listFailedChanges,
  listQueuedChanges,
  listServerTitles,
  runBeforeNextResponse,
} from '@/testing/sync';

const person = buildPerson({ phones: ['07700 900123'] });
const property = buildProperty({ price: 30_000_000 });
const deal = buildDeal({ property_id: property.id, stage: 'offer' });
const task = buildTask();

function createDevice() {
  return createTestDevice({ tables: { people: [person], properties: [property], deals: [deal] } });
}

function listBatchSizes(server) {
  return server.requests
    .filter(({ route }) => route === 'POST /changes')
    .map(({ body }) => body.changes.length);
}

function refuseRequestsWithTitle(server, title, status) {
  const handleNormally = server.routes['POST /changes'];
  server.routes['POST /changes'] = (request) =>
    request.body.changes.some(({ payload }) => payload.title === title)
      ? buildErrorResponse(status, 'refusal_code')
      : handleNormally(request);
}

/** Prevents the pull, which would also bring the server's copies. */
function disconnectAfterNextPush(server) {
  runBeforeNextResponse(server, 'POST /changes', () => (server.isReachable = false));
}

function buildFullBatch(...steps) {
  return buildGroup(...steps, ...times(500 - steps.length, () => buildTaskInsert('Task')));
}

async function runSyncs(device, syncCount) {
  for (let index = 0; index < syncCount; index++) {
    await device.runSync();
  }
}

describe('applied changes', () => {
  it('applies an insert and a stage move once when their response is lost', async () => {
    const { server, reader, runWrite, runSync } = await createDevice();
    await runWrite(buildTaskInsert('Collect keys'));
    await runWrite(buildUpdate('deals', deal.id, { stage: 'accepted' }));
    dropNextResponse(server, 'POST /changes');

    await runSync();
    await runSync();

    expect(listBatchSizes(server)).toEqual([2, 2]);
    expect(listServerTitles(server)).toEqual(['Collect keys']);
    expect(await reader.select().from(stageChanges)).toMatchObject([
      { to_stage: 'accepted', updated_at: expect.any(String) },
    ]);
    expect(await listFailedChanges(reader)).toEqual([]);
    expect(await listQueuedChanges(reader)).toEqual([]);
  });

  it('gives an applied edit the version of the server copy', async () => {
    const { server, reader, runWrite, runSync } = await createDevice();
    await runWrite(buildUpdate('people', person.id, { notes: 'After 4 pm only' }));
    disconnectAfterNextPush(server);

    await runSync();

    const [{ updated_at: serverVersion }] = server.store.listRecords('people');
    expect(await findRecord(reader, 'people', person.id)).toMatchObject({
      updated_at: serverVersion,
    });
  });

  it('stores a value that the server changed in an applied edit', async () => {
    const { server, reader, runWrite, runSync } = await createDevice();
    await runWrite(buildUpdate('people', person.id, { postcode: 'ba1 5lp' }));
    server.interceptOnce('POST /changes', (request, handleNormally) => {
      request.body.changes[0].payload.postcode = 'BA1 5LP';
      return handleNormally(request);
    });
    disconnectAfterNextPush(server);

    await runSync();

    expect(await findRecord(reader, 'people', person.id)).toMatchObject({ postcode: 'BA1 5LP' });
  });

  it('applies two offline edits of one price without a conflict', async () => {
    const { server, reader, runWrite, runSync } = await createDevice();
    await runWrite(buildUpdate('properties', property.id, { price: 29_500_000 }));
    await runWrite(buildUpdate('properties', property.id, { price: 29_000_000 }));

    await runSync();

    expect(server.store.listRecords('properties')).toMatchObject([{ price: 29_000_000 }]);
    expect(await listFailedChanges(reader)).toEqual([]);
  });

  it('keeps an edit that is made while an earlier one is in flight', async () => {
    const { server, reader, runWrite, runSync } = await createDevice();
    await runWrite(buildUpdate('people', person.id, { notes: 'First' }));
    runBeforeNextResponse(server, 'POST /changes', async () => {
      await runWrite(buildUpdate('people', person.id, { notes: 'Second' }));
      server.isReachable = false;
    });

    await runSync();

    expect(await findRecord(reader, 'people', person.id)).toMatchObject({ notes: 'Second' });
    expect(await listQueuedChanges(reader)).toMatchObject([{ payload: { notes: 'Second' } }]);
  });
});

describe('conflicts and rejections', () => {
  it('takes the server copy, keeps the lost edit and continues the queue', async () => {
    const { server, session, reader, runWrite, runSync } = await createDevice();
    const failureEvents = collectEvents(session.events.changesFailed);
    await runWrite(buildUpdate('people', person.id, { notes: 'After 4 pm only' }));
    await runWrite(buildTaskInsert('Collect keys'));
    editAsColleague(server, 'people', person.id, { phones: ['07700 900456'] });

    await runSync();

    const expectedFailures = [{ error_code: 'conflict', payload: { notes: 'After 4 pm only' } }];
    expect(await findRecord(reader, 'people', person.id)).toMatchObject({
      notes: null,
      phones: ['07700 900456'],
    });
    expect(await listFailedChanges(reader)).toMatchObject(expectedFailures);
    expect(failureEvents).toMatchObject([expectedFailures]);
    expect(listServerTitles(server)).toEqual(['Collect keys']);
  });

  it('reverses every record and predicted history row of a failed group', async () => {
    const { server, reader, runWrite, runSync } = await createDevice();
    await runWrite(
      buildGroup(
        buildUpdate('deals', deal.id, { stage: 'accepted' }),
        buildUpdate('properties', property.id, { status: 'under_offer' }),
      ),
    );
    editAsColleague(server, 'properties', property.id, { status: 'withdrawn' });

    await runSync();

    expect(await findRecord(reader, 'deals', deal.id)).toMatchObject({ stage: 'offer' });
    expect(await reader.select().from(stageChanges)).toEqual([]);
    expect(await listFailedChanges(reader)).toMatchObject([
      { error_code: 'group_failed' },
      { error_code: 'conflict' },
    ]);
  });

  it('removes the local row of a rejected insert, with its index entries', async () => {
    const { server, reader, runWrite, runSync } = await createDevice();
    server.store.getRejectionCode = () => 'invalid_reference';
    const { value: id } = await runWrite((writer) =>
      writer.insertRecord('appointments', {
        type: 'viewing',
        status: 'booked',
        starts_at: '2027-01-14T10:00:00.000Z',
        ends_at: '2027-01-14T10:30:00.000Z',
        person_ids: [person.id],
        assignee_id: ADMIN_ID,
      }),
    );

    await runSync();

    expect(await findRecord(reader, 'appointments', id)).toBeNull();
    expect(await reader.select().from(appointmentPeople)).toEqual([]);
    expect(await listFailedChanges(reader)).toMatchObject([{ error_code: 'invalid_reference' }]);
  });
});

describe('failed requests', () => {
  it.each([
    ['a network error', { status: null }],
    ['429', buildErrorResponse(429, 'too_many_attempts')],
    ['502', { status: 502, data: 'Bad gateway' }],
    ['503', buildErrorResponse(503, 'service_unavailable')],
    ['app_update_required', buildErrorResponse(426, 'app_update_required')],
    ['a captive portal page', { status: 200, data: '<html>Sign in to Wi-Fi</html>' }],
  ])('keeps the change queued after %s', async (_name, response) => {
    const device = await createDevice();
    await device.runWrite(buildTaskInsert('Collect keys'));
    device.server.routes['POST /changes'] = () => response;

    await runSyncs(device, 6);

    expect(await listQueuedChanges(device.reader)).toHaveLength(1);
    expect(await listFailedChanges(device.reader)).toEqual([]);
  });

  it.each([400, 413, 422])(
    'fails only the change that is refused alone with %i',
    async (status) => {
      const { server, reader, runWrite, runSync } = await createDevice();
      refuseRequestsWithTitle(server, 'Second', status);
      await runWrite(buildTaskInsert('First'));
      const { value: refusedId } = await runWrite(buildTaskInsert('Second'));
      await runWrite(buildTaskInsert('Third'));

      await runSync();

      expect(listServerTitles(server)).toEqual(['First', 'Third']);
      expect(await findRecord(reader, 'tasks', refusedId)).toBeNull();
      expect(await listFailedChanges(reader)).toMatchObject([{ payload: { title: 'Second' } }]);
    },
  );

  it('sends one group at a time after a batch times out', async () => {
    const { server, runWrite, runSync } = await createDevice();
    await runWrite(buildTaskInsert('First'));
    await runWrite(buildTaskInsert('Second'));
    server.interceptOnce('POST /changes', () => ({ status: null, isTimeout: true }));

    await runSync();

    expect(listBatchSizes(server)).toEqual([2, 1, 1]);
  });

  it('restores the server values after an update is refused without a server copy', async () => {
    const { server, reader, runWrite, runSync } = await createTestDevice({
      tables: { tasks: [task] },
    });
    refuseRequestsWithTitle(server, 'Refused', 422);
    await runWrite(buildUpdate('tasks', task.id, { title: 'Refused' }));

    await runSync();

    expect(await findRecord(reader, 'tasks', task.id)).toMatchObject({ title: 'Collect keys' });
  });

  it.each([
    [4, [], 0],
    [5, ['Second'], 1],
  ])(
    'after %i answers of 500 has sent %j and failed %i',
    async (syncCount, expectedTitles, expectedFailureCount) => {
      const device = await createDevice();
      refuseRequestsWithTitle(device.server, 'First', 500);
      await device.runWrite(buildTaskInsert('First'));
      await device.runWrite(buildTaskInsert('Second'));

      await runSyncs(device, syncCount);

      expect(listServerTitles(device.server)).toEqual(expectedTitles);
      expect(await listFailedChanges(device.reader)).toHaveLength(expectedFailureCount);
    },
  );

  it('does not count a 500 against a change while pulls also fail', async () => {
    const device = await createDevice();
    refuseRequestsWithTitle(device.server, 'First', 500);
    device.server.routes['GET /sync'] = () => buildErrorResponse(429, 'too_many_attempts');
    await device.runWrite(buildTaskInsert('First'));

    await runSyncs(device, 6);

    expect(await listQueuedChanges(device.reader)).toMatchObject([{ server_error_count: 0 }]);
  });
});

describe('batches', () => {
  it('ends a batch before a group that would cross 500 changes', async () => {
    const { server, runWrite, runSync } = await createDevice();
    await runWrite(buildGroup(...times(499, () => buildTaskInsert('Task'))));
    await runWrite(buildGroup(...times(3, () => buildTaskInsert('Task'))));

    await runSync();

    expect(listBatchSizes(server)).toEqual([499, 3]);
  });

  it('keeps only the second batch queued when its request fails', async () => {
    const { server, reader, runWrite, runSync } = await createDevice();
    await runWrite(buildFullBatch());
    await runWrite(buildTaskInsert('Collect keys'));
    disconnectAfterNextPush(server);

    await runSync();

    expect(await listQueuedChanges(reader)).toMatchObject([{ payload: { title: 'Collect keys' } }]);
  });

  it('keeps the local value of a record whose later edit is in the second batch', async () => {
    const { server, reader, runWrite, runSync } = await createDevice();
    await runWrite(buildFullBatch(buildUpdate('people', person.id, { notes: 'First' })));
    await runWrite(buildUpdate('people', person.id, { notes: 'Second' }));
    disconnectAfterNextPush(server);

    await runSync();

    expect(await findRecord(reader, 'people', person.id)).toMatchObject({ notes: 'Second' });
  });

  it('ends a batch at 250,000 characters', async () => {
    const { server, runWrite, runSync } = await createDevice();
    const note = { type: 'note', person_id: person.id, body: '€'.repeat(20_000) };
    await Promise.all(
      times(13, () => runWrite((writer) => writer.insertRecord('activities', note))),
    );

    await runSync();

    expect(listBatchSizes(server)).toEqual([12, 1]);
  });
});
