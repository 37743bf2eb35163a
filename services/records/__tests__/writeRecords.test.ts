import times from 'lodash/times';

import { countRows, findRecord, getRecord } from '@/services/database/queries';
import { activities, tasks } from '@/services/database/schema';
import { createTestDevice } from '@/testing/device';
import { ADMIN_ID, buildDeal, buildPerson, buildProperty, buildTask } from '@/testing/factories';
import {
  buildGroup,
  buildTaskInsert,
  buildUpdate,
  editAsColleague,
  listFailedChanges,
  listQueuedChanges,
} from '@/testing/sync';

const person = buildPerson();
const property = buildProperty({ kind: 'let', price: 125_000 });
const task = buildTask();

function createDevice() {
  return createTestDevice({ tables: { people: [person], properties: [property], tasks: [task] } });
}

describe('writeRecords', () => {
  it('queues only the fields that changed', async () => {
    const { reader, runWrite } = await createDevice();

    await runWrite(
      buildUpdate('people', person.id, { first_name: 'Ann', roles: ['applicant'], notes: 'New' }),
    );

    expect((await listQueuedChanges(reader)).map(({ payload }) => payload)).toEqual([
      { notes: 'New' },
    ]);
  });

  it('bases a change on the version that the form loaded', async () => {
    const { server, reader, runWrite, runSync } = await createDevice();
    const loaded = await getRecord(reader, 'people', person.id);
    editAsColleague(server, 'people', person.id, { notes: 'Theirs' });
    await runSync();

    await runWrite((writer) => writer.updateRecord('people', loaded, { notes: 'Mine' }));
    await runSync();

    expect(await listFailedChanges(reader)).toMatchObject([{ error_code: 'conflict' }]);
  });

  it('stores neither records nor changes if a later step throws', async () => {
    const { reader, runWrite } = await createDevice();

    await expect(
      runWrite(buildGroup(buildTaskInsert('New'), buildUpdate('people', 'missing', {}))),
    ).rejects.toThrow('id=missing');

    expect(await countRows(reader, tasks)).toBe(1);
    expect(await listQueuedChanges(reader)).toEqual([]);
  });

  it('refuses a group that one request cannot hold', async () => {
    const { runWrite } = await createDevice();

    const write = runWrite(buildGroup(...times(501, () => buildTaskInsert('New'))));

    await expect(write).rejects.toThrow('MAX_CHANGES_PER_REQUEST=500');
  });

  it('undoes a synced edit and insert with further changes that do not conflict', async () => {
    const { server, runWrite, runSync } = await createDevice();
    const { undoOperation } = await runWrite(
      buildGroup(buildUpdate('tasks', task.id, { done: true }), buildTaskInsert('New')),
    );
    await runSync();

    await runWrite(undoOperation);
    await runSync();

    expect(server.store.listRecords('tasks')).toMatchObject([
      { done: false, done_at: null },
      { title: 'New', deleted: true },
    ]);
  });

  it('keeps the days in stage when a stage move is undone', async () => {
    const deal = buildDeal({ stage: 'offer', stage_entered_at: '2026-06-01T09:00:00.000Z' });
    const { reader, runWrite } = await createTestDevice({ tables: { deals: [deal] } });
    const { undoOperation } = await runWrite(buildUpdate('deals', deal.id, { stage: 'accepted' }));

    await runWrite(undoOperation);

    expect(await getRecord(reader, 'deals', deal.id)).toMatchObject({
      stage: 'offer',
      stage_entered_at: '2026-06-01T09:00:00.000Z',
    });
  });

  it('keeps the days listed when a withdrawal is undone', async () => {
    const listing = buildProperty({ status: 'available', listed_at: '2026-06-01T09:00:00.000Z' });
    const { reader, runWrite } = await createTestDevice({ tables: { properties: [listing] } });
    const { undoOperation } = await runWrite(
      buildUpdate('properties', listing.id, { status: 'withdrawn' }),
    );

    await runWrite(undoOperation);

    expect(await getRecord(reader, 'properties', listing.id)).toMatchObject({
      status: 'available',
      listed_at: '2026-06-01T09:00:00.000Z',
    });
  });

  it('predicts the history row of a price change', async () => {
    const { reader, runWrite } = await createDevice();

    await runWrite(buildUpdate('properties', property.id, { price: 120_000 }));

    expect(await reader.select().from(activities)).toMatchObject([
      { type: 'price_change', from_price: 125_000, to_price: 120_000 },
    ]);
  });

  it.each([
    ['let', property.id],
    ['sale', 'not-on-this-device'],
  ])('predicts kind=%s for a new deal', async (expectedKind, propertyId) => {
    const { reader, runWrite } = await createDevice();
    const fields = {
      property_id: propertyId,
      applicant_id: person.id,
      assignee_id: ADMIN_ID,
      stage: 'enquiry',
      value: 0,
    };

    const { value: id } = await runWrite((writer) => writer.insertRecord('deals', fields));

    expect(await findRecord(reader, 'deals', id)).toMatchObject({ kind: expectedKind });
  });
});
