import { createTestDevice } from '@/testing/device';
import {
  ADMIN_ID,
  buildAppointment,
  buildDeal,
  buildPerson,
  buildProperty,
  buildTask,
  COLLEAGUE_ID,
} from '@/testing/factories';

import { getRecord } from '../../database/queries';
import { runBackgroundSync } from '../runBackgroundSync';

const BY_COLLEAGUE = { created_by_id: COLLEAGUE_ID, updated_by_id: COLLEAGUE_ID };
const property = buildProperty();
const person = buildPerson();

async function receiveRecords({ server, dependencies }, tables) {
  server.store.putTables(tables);
  await runBackgroundSync(dependencies);
  return dependencies.pushGateway.displayed.map(({ title, body }) => [title, body]);
}

describe('assignment notices', () => {
  it.each([
    ['tasks', buildTask(BY_COLLEAGUE), ['Megan assigned you a task', 'Collect keys']],
    [
      'deals',
      buildDeal({ ...BY_COLLEAGUE, property_id: property.id, applicant_id: person.id }),
      ['Megan assigned you a deal', '14 Alder Crescent · Ann Reed'],
    ],
    [
      'appointments',
      buildAppointment({ ...BY_COLLEAGUE, property_id: property.id }),
      ['Megan assigned you an appointment', 'Viewing · Thu 14 Jan, 10:00 · 14 Alder Crescent'],
    ],
  ])('displays one notice for a new record in %s', async (table, record, expectedNotice) => {
    const device = await createTestDevice({ tables: { properties: [property], people: [person] } });

    expect(await receiveRecords(device, { [table]: [record] })).toEqual([expectedNotice]);
  });

  it('displays a notice for a reassigned record', async () => {
    const task = buildTask({ assignee_id: COLLEAGUE_ID });
    const device = await createTestDevice({ tables: { tasks: [task] } });

    const notices = await receiveRecords(device, {
      tasks: [{ ...task, assignee_id: ADMIN_ID, updated_by_id: COLLEAGUE_ID }],
    });

    expect(notices).toEqual([['Megan assigned you a task', 'Collect keys']]);
  });

  it('displays one summary for assignments on several pages', async () => {
    const device = await createTestDevice();
    device.server.store.pageSize = 1;

    const notices = await receiveRecords(device, {
      deals: [buildDeal(BY_COLLEAGUE)],
      tasks: [buildTask(BY_COLLEAGUE), buildTask(BY_COLLEAGUE)],
    });

    expect(notices).toEqual([['3 items have been assigned to you', '1 deal, 2 tasks']]);
  });

  it('displays no notice for a first sync', async () => {
    const device = await createTestDevice({ isSynced: false });

    expect(await receiveRecords(device, { tasks: [buildTask(BY_COLLEAGUE)] })).toEqual([]);
  });

  it('displays no notice when a colleague edits a record that was already assigned', async () => {
    const task = buildTask(BY_COLLEAGUE);
    const device = await createTestDevice({ tables: { tasks: [task] } });

    expect(await receiveRecords(device, { tasks: [{ ...task, title: 'Return keys' }] })).toEqual(
      [],
    );
  });

  it.each([
    ['self-assigned', buildTask()],
    ['assigned to someone else', buildTask({ ...BY_COLLEAGUE, assignee_id: COLLEAGUE_ID })],
    ['already done', buildTask({ ...BY_COLLEAGUE, done: true })],
  ])('displays no notice for a task that is %s', async (_description, task) => {
    expect(await receiveRecords(await createTestDevice(), { tasks: [task] })).toEqual([]);
  });

  it('displays no notice when notify_assignments is off', async () => {
    const device = await createTestDevice();
    const member = await getRecord(device.reader, 'members', ADMIN_ID);
    await device.runWrite((writer) =>
      writer.updateRecord('members', member, { notify_assignments: false }),
    );

    expect(await receiveRecords(device, { tasks: [buildTask(BY_COLLEAGUE)] })).toEqual([]);
  });
});
