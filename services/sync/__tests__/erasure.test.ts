import { findRecord } from '@/services/database/queries';
import { createTestDevice } from '@/testing/device';
import {
  ADMIN_ID,
  buildActivity,
  buildAppointment,
  buildDeal,
  buildOffer,
  buildPerson,
  buildProperty,
  buildTask,
  buildViewingFeedback,
} from '@/testing/factories';
import { createFileDevice } from '@/testing/fileDevice';
import { buildErrorResponse } from '@/testing/server/InMemoryServer';
import {
  buildGroup,
  buildTaskInsert,
  buildUpdate,
  collectEvents,
  editAsColleague,
  listFailedChanges,
  listQueuedChanges,
  runBeforeNextResponse,
  waitForEvent,
} from '@/testing/sync';

import { startLiveSync } from '../startLiveSync';

const person = buildPerson({ last_name: 'Reed', notes: 'Reed is relocating. '.repeat(500) });
const otherPerson = buildPerson({ first_name: 'Tom', last_name: 'Ashby' });
const home = buildProperty({ owner_person_id: person.id });
const deal = buildDeal({ applicant_id: person.id });
const offer = buildOffer({ deal_id: deal.id });
const viewing = buildAppointment({ person_ids: [otherPerson.id, person.id] });
const feedback = buildViewingFeedback({ appointment_id: viewing.id });
const otherFeedback = buildViewingFeedback({
  appointment_id: viewing.id,
  person_id: otherPerson.id,
});
const dealNote = buildActivity({ deal_id: deal.id });
const task = buildTask({ link_type: 'deal', link_id: deal.id });
const tables = {
  people: [person, otherPerson],
  properties: [home],
  deals: [deal],
  offers: [offer],
  appointments: [viewing],
  viewing_feedback: [feedback, otherFeedback],
  activities: [dealNote],
  tasks: [task],
};

function erasePerson(server) {
  editAsColleague(server, 'people', person.id, {
    first_name: '',
    last_name: '',
    notes: null,
    erased_at: '2027-01-14T10:00:00.000Z',
  });
}

async function createFailedChange({ server, runWrite, runSync }, operation) {
  server.store.getRejectionCode = () => 'conflict';
  await runWrite(operation);
  await runSync();
}

describe('a person who arrives erased', () => {
  it.each([
    ['their details', buildUpdate('people', person.id, { phones: ['07700 900123'] })],
    [
      'the access notes of their home',
      buildUpdate('properties', home.id, { access_notes: 'Text' }),
    ],
    ['their deal', buildUpdate('deals', deal.id, { fall_through_reason: 'Text' })],
    ['their offer', buildUpdate('offers', offer.id, { conditions: 'Text' })],
    ['a shared viewing', buildUpdate('appointments', viewing.id, { notes: 'Text' })],
    [
      'feedback on their viewing',
      buildUpdate('viewing_feedback', feedback.id, { private_note: 'Text' }),
    ],
    ['a note on their deal', buildUpdate('activities', dealNote.id, { body: 'Text' })],
    ['a task on their deal', buildUpdate('tasks', task.id, { title: 'Text' })],
    ['a new task', buildTaskInsert('Text', { link_type: 'person', link_id: person.id })],
    [
      'one change of a group',
      buildGroup(buildTaskInsert('Unrelated'), buildUpdate('tasks', task.id, { title: 'Text' })),
    ],
  ])('discards a failed group with text in %s', async (_name, operation) => {
    const device = await createTestDevice({ tables });
    await createFailedChange(device, operation);
    expect(await listFailedChanges(device.reader)).not.toEqual([]);

    erasePerson(device.server);
    await device.runSync();

    expect(await listFailedChanges(device.reader)).toEqual([]);
  });

  it.each([
    ['another person', buildUpdate('people', otherPerson.id, { notes: 'Text' })],
    ['the price of their home', buildUpdate('properties', home.id, { price: 1 })],
    [
      "another viewer's feedback",
      buildUpdate('viewing_feedback', otherFeedback.id, { private_note: 'Text' }),
    ],
    ['a task on their home', buildTaskInsert('Text', { link_type: 'property', link_id: home.id })],
  ])('keeps a failed change to %s', async (_name, operation) => {
    const device = await createTestDevice({ tables });
    await createFailedChange(device, operation);

    erasePerson(device.server);
    await device.runSync();

    expect(await listFailedChanges(device.reader)).toHaveLength(1);
  });

  it("discards a queued group and takes the server's copies of its records", async () => {
    const { server, reader, runWrite, runSync } = await createTestDevice({ tables });
    erasePerson(server);
    runBeforeNextResponse(server, 'GET /sync', () =>
      runWrite(
        buildGroup(
          buildUpdate('people', person.id, { notes: 'Text' }),
          buildUpdate('properties', home.id, { bedrooms: 9 }),
        ),
      ),
    );

    await runSync();

    expect(await listQueuedChanges(reader)).toEqual([]);
    expect(await findRecord(reader, 'people', person.id)).toMatchObject({
      last_name: '',
      notes: null,
    });
    expect(await findRecord(reader, 'properties', home.id)).toMatchObject({ bedrooms: 4 });
  });

  it('leaves no remains in the database files', async () => {
    const device = await createFileDevice({ tables });
    await createFailedChange(device, buildUpdate('tasks', task.id, { title: 'Call Reed' }));
    expect(device.hasTextInFiles('Reed')).toBe(true);

    erasePerson(device.server);
    await device.runSync();

    expect(device.hasTextInFiles('Reed')).toBe(false);
  });

  it('leaves no remains when the erasure arrives on the socket', async () => {
    const { server, session, hasTextInFiles } = await createFileDevice({ tables });
    startLiveSync(session, session.syncEngine);
    await waitForEvent(session.events.syncCompleted.subscribe);

    erasePerson(server);
    await waitForEvent(session.events.syncCompleted.subscribe);

    expect(hasTextInFiles('Reed')).toBe(false);
  });

  it('completes the erasure in a later sync if the pull is interrupted', async () => {
    const { server, runSync, hasTextInFiles } = await createFileDevice({ tables });
    erasePerson(server);
    editAsColleague(server, 'tasks', task.id, { done: true });
    server.store.pageSize = 1;
    runBeforeNextResponse(server, 'GET /sync', () =>
      server.interceptOnce('GET /sync', () => buildErrorResponse(429, 'too_many_attempts')),
    );

    await runSync();
    await runSync();

    expect(hasTextInFiles('Reed')).toBe(false);
  });
});

describe('a change that is answered person_erased', () => {
  it('is discarded with its group, and is announced without its text', async () => {
    const { server, session, runWrite, runSync, hasTextInFiles } = await createFileDevice({
      tables,
    });
    const failureEvents = collectEvents(session.events.changesFailed);
    const discardEvents = collectEvents(session.events.changesDiscarded);
    server.store.getRejectionCode = () => 'person_erased';
    await runWrite(
      buildGroup(
        buildUpdate('offers', offer.id, { conditions: 'Divorce first' }),
        buildTaskInsert('Ask about the divorce'),
      ),
    );

    await runSync();

    expect(hasTextInFiles('divorce')).toBe(false);
    expect(failureEvents).toEqual([]);
    expect(discardEvents).toHaveLength(1);
  });

  it('also discards the later changes that depend on the refused record', async () => {
    const { server, reader, runWrite, runSync } = await createTestDevice({ tables });
    const { value: id } = await runWrite((writer) =>
      writer.insertRecord('appointments', {
        type: 'viewing',
        status: 'booked',
        starts_at: viewing.starts_at,
        ends_at: viewing.ends_at,
        person_ids: [person.id],
        assignee_id: ADMIN_ID,
        notes: 'Text',
      }),
    );
    await runWrite(buildUpdate('appointments', id, { notes: 'More text' }));
    await runWrite(buildTaskInsert('Text', { link_type: 'appointment', link_id: id }));
    const errorCodes = ['person_erased', 'not_found', 'invalid_reference'];
    server.store.getRejectionCode = () => errorCodes.shift();

    await runSync();

    expect(await listFailedChanges(reader)).toEqual([]);
  });
});
