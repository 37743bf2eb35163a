import times from 'lodash/times';

import { findRecord } from '@/services/database/queries';
import { appointmentPeople, stageChanges } from '@/services/database/schema';
import { createTestDevice } from '@/testing/device';
import { ADMIN_ID, buildDeal, buildPerson, buildProperty } from '@/testing/factories';
import {
  buildGroup,
  buildTaskInsert,
  buildUpdate,
  collectEvents,
  dropNextResponse,
  editAsColleague,
  listBatchSizes,
  listFailedChanges,
  listQueuedChanges,
  listServerTitles,
  runBeforeNextResponse,
} from '@/testing/sync';

const person = buildPerson({ phones: ['07700 900123'] });
const property = buildProperty({ price: 30_000_000 });
const deal = buildDeal({ property_id: property.id, stage: 'offer' });

function createDevice() {
  return createTestDevice({ tables: { people: [person], properties: [property], deals: [deal] } });
}

/** Prevents the pull, which would also bring the server's copies. */
function disconnectAfterNextPush(server) {
  runBeforeNextResponse(server, 'POST /changes', () => (server.isReachable = false));
}

function buildFullBatch(...steps) {
  return buildGroup(...steps, ...times(500 - steps.length, () => buildTaskInsert('Task')));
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
