import { createTestDevice } from '@/testing/device';
import {
  ADMIN_ID,
  buildAppointment,
  buildDeal,
  buildOffer,
  buildPerson,
  buildProperty,
  buildTask,
  COLLEAGUE_ID,
} from '@/testing/factories';
import { buildGroup, buildTaskInsert, buildUpdate } from '@/testing/sync';
import {
  canReapply,
  describeAction,
  describeFailure,
  describeKeptValues,
  describeOwnValues,
  describeSubject,
} from '@/utils/changeText';

import { listChangeGroups } from '../changeGroups.service';
import { failedChanges, pendingChanges } from '../database/schema';

const FIRST_PAGE = { offset: 0, limit: 10 };
const person = buildPerson({ notes: 'Away' });
const property = buildProperty();
const deal = buildDeal({ property_id: property.id, applicant_id: person.id });
const offer = buildOffer({ deal_id: deal.id });
const meeting = buildAppointment({ type: 'meeting', person_ids: [person.id] });
const task = buildTask();
const tables = {
  people: [person],
  properties: [property],
  deals: [deal],
  offers: [offer],
  appointments: [meeting],
  tasks: [task],
};

async function createFailedGroup(operation, getRejectionCode = () => 'conflict') {
  const { server, reader, runWrite, runSync } = await createTestDevice({ tables });
  server.store.getRejectionCode = getRejectionCode;
  await runWrite(operation);
  await runSync();
  const [group] = await listChangeGroups(reader, failedChanges, FIRST_PAGE);
  return group;
}

describe('a failed group', () => {
  it.each([
    ['Ann Reed · Notes', '(blank)', 'Away', buildUpdate('people', person.id, { notes: null })],
    [
      'Ann Reed · Roles',
      'Vendor, Tenant',
      'Applicant',
      buildUpdate('people', person.id, { roles: ['vendor', 'tenant'] }),
    ],
    [
      'Ann Reed · Starts',
      'Thu 14 Jan 2027, 09:45',
      'Thu 14 Jan 2027, 10:00',
      buildUpdate('appointments', meeting.id, { starts_at: '2027-01-14T09:45:00.000Z' }),
    ],
    [
      '14 Alder Crescent · Price',
      '£1,250.50',
      '£625,000',
      buildUpdate('properties', property.id, { price: 125_050 }),
    ],
    [
      '14 Alder Crescent · Bedrooms',
      '0',
      '4',
      buildUpdate('properties', property.id, { bedrooms: 0 }),
    ],
    [
      '14 Alder Crescent · Stage',
      'Fallen through',
      'Enquiry',
      buildUpdate('deals', deal.id, { stage: 'fallen_through' }),
    ],
    [
      '14 Alder Crescent · Status',
      'Withdrawn',
      'Pending',
      buildUpdate('offers', offer.id, { status: 'withdrawn' }),
    ],
    [
      '14 Alder Crescent · Applicant',
      '(not on this phone)',
      'Ann Reed',
      buildUpdate('deals', deal.id, { applicant_id: ADMIN_ID }),
    ],
    [
      'Collect keys · Assigned to',
      'Megan Cole',
      'Priya Shah',
      buildUpdate('tasks', task.id, { assignee_id: COLLEAGUE_ID }),
    ],
    [
      'Collect keys · Deleted',
      'Deleted: Yes',
      'Deleted: No',
      (writer) => writer.deleteRecord('tasks', task),
    ],
    [
      'Call Ann · Task added',
      'Title: Call Ann\nLinked to: Ann Reed\nAssigned to: Priya Shah',
      '',
      buildTaskInsert('Call Ann', { link_type: 'person', link_id: person.id, due_at: null }),
    ],
  ])("describes %s in the user's words", async (subject, ownValues, keptValues, operation) => {
    const group = await createFailedGroup(operation);

    expect([describeSubject(group), describeOwnValues(group), describeKeptValues(group)]).toEqual([
      subject,
      ownValues,
      keptValues,
    ]);
  });

  it('names each of its records, and takes its reason from the change that failed it', async () => {
    const group = await createFailedGroup(
      buildGroup(
        buildUpdate('offers', offer.id, { status: 'accepted' }),
        buildUpdate('tasks', task.id, { done: true }),
      ),
      ({ table }) => ({ tasks: 'permission_denied' })[table],
    );

    expect(describeOwnValues(group)).toBe(
      'Offer · 14 Alder Crescent\nStatus: Accepted\n\nTask · Collect keys\nDone: Yes',
    );
    expect(describeFailure(group)).toEqual({
      title: 'Change not accepted',
      reason: 'You don’t have permission to make that change.',
    });
  });

  it('cannot be reapplied while the insert of its record is another failed group', async () => {
    const { server, reader, runWrite, runSync } = await createTestDevice();
    server.store.getRejectionCode = () => 'invalid_input';
    const { value: id } = await runWrite(buildTaskInsert('Call Ann'));
    await runWrite(buildUpdate('tasks', id, { done: true }));

    await runSync();

    expect((await listChangeGroups(reader, failedChanges, FIRST_PAGE)).map(canReapply)).toEqual([
      true,
      false,
    ]);
  });
});

describe('a queued group', () => {
  it.each([
    ['Task completed', buildUpdate('tasks', task.id, { done: true })],
    ['Task deleted', (writer) => writer.deleteRecord('tasks', task)],
    ['Task restored', (writer) => writer.restoreRecord('tasks', task)],
    ['Person edited', buildUpdate('people', person.id, { notes: 'Back' })],
    ['Deal moved to Offer', buildUpdate('deals', deal.id, { stage: 'offer' })],
    [
      'Call added',
      (writer) => writer.insertRecord('activities', { type: 'call', person_id: person.id }),
    ],
  ])('is titled %s', async (expectedTitle, operation) => {
    const { reader, runWrite } = await createTestDevice({ tables });
    await runWrite(operation);

    const [group] = await listChangeGroups(reader, pendingChanges, FIRST_PAGE);

    expect(describeAction(group.changes[0])).toBe(expectedTitle);
  });

  it('is paged whole, in queue order', async () => {
    const { reader, runWrite } = await createTestDevice();
    await runWrite(buildGroup(buildTaskInsert('First'), buildTaskInsert('Second')));
    await runWrite(buildGroup(buildTaskInsert('Third'), buildTaskInsert('Fourth')));
    await runWrite(buildTaskInsert('Fifth'));

    const groups = await listChangeGroups(reader, pendingChanges, { offset: 1, limit: 1 });

    expect(groups).toMatchObject([
      { changes: [{ recordName: 'Third' }, { recordName: 'Fourth' }] },
    ]);
  });
});
