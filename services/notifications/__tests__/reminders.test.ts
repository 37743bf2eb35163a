import times from 'lodash/times';

import { DEFAULT_NOW, setCurrentTime } from '@/testing/clock';
import { createTestDevice } from '@/testing/device';
import {
  ADMIN_ID,
  buildAppointment,
  buildPerson,
  buildProperty,
  COLLEAGUE_ID,
} from '@/testing/factories';
import { addDays } from '@/utils/dates';

import { getRecord } from '../../database/queries';
import { getNotifier } from '../Notifier';
import { runBackgroundSync } from '../runBackgroundSync';

const property = buildProperty();
const person = buildPerson();
const viewing = buildAppointment({
  starts_at: '2027-01-14T14:00:00Z',
  ends_at: '2027-01-14T14:30:00Z',
  property_id: property.id,
  person_ids: [person.id],
});
const MOVED_TIMES = { starts_at: '2027-01-14T16:00:00Z', ends_at: '2027-01-14T16:30:00Z' };

async function startDevice(appointments = [viewing]) {
  setCurrentTime(DEFAULT_NOW);
  const device = await createTestDevice({
    tables: { properties: [property], people: [person], appointments },
  });
  const notifier = getNotifier(device.session);
  await notifier.updateNotifications();
  const { pushGateway } = device.dependencies;

  return {
    ...device,
    notifier,
    pushGateway,
    listReminderTimes: () =>
      Array.from(pushGateway.scheduled.values(), ({ at }) => at.toISOString()),
    async receiveColleagueEdit(fields) {
      device.server.store.putRecord('appointments', {
        ...viewing,
        ...fields,
        updated_by_id: COLLEAGUE_ID,
      });
      await runBackgroundSync(device.dependencies);
    },
  };
}

describe('appointment reminders', () => {
  it('schedules one reminder 30 minutes before the start', async () => {
    const { listReminderTimes } = await startDevice();

    expect(listReminderTimes()).toEqual(['2027-01-14T13:30:00.000Z']);
  });

  it('words the reminder with the clock time, address and contact', async () => {
    const { pushGateway } = await startDevice();

    expect([...pushGateway.scheduled.values()][0].text).toMatchObject({
      title: 'Viewing at 14:00',
      body: '14 Alder Crescent · Ann Reed',
    });
  });

  it('moves the reminder when a colleague moves the appointment', async () => {
    const { listReminderTimes, receiveColleagueEdit } = await startDevice();

    await receiveColleagueEdit(MOVED_TIMES);

    expect(listReminderTimes()).toEqual(['2027-01-14T15:30:00.000Z']);
  });

  it.each([
    ['cancels', { status: 'cancelled' }],
    ['deletes', { deleted: true }],
    ['reassigns', { assignee_id: COLLEAGUE_ID }],
    ['moves to within 30 minutes', { starts_at: '2027-01-14T11:00:00Z' }],
  ])('leaves no reminder when a colleague %s the appointment', async (_action, fields) => {
    const { listReminderTimes, receiveColleagueEdit } = await startDevice();

    await receiveColleagueEdit(fields);

    expect(listReminderTimes()).toEqual([]);
  });

  it('restores the reminder after an offline Undo of a delete', async () => {
    const { listReminderTimes, notifier, runWrite, server } = await startDevice();
    server.isReachable = false;
    const { undoOperation } = await runWrite((writer) =>
      writer.deleteRecord('appointments', viewing),
    );
    await notifier.updateNotifications();

    await runWrite(undoOperation);
    await notifier.updateNotifications();

    expect(listReminderTimes()).toEqual(['2027-01-14T13:30:00.000Z']);
  });

  it('leaves no reminder after sign-out', async () => {
    const { listReminderTimes, runtime } = await startDevice();

    await runtime.sessionManager.endSession('signed_out');

    expect(listReminderTimes()).toEqual([]);
  });

  it('leaves no reminder when notify_appointments is off', async () => {
    const { listReminderTimes, notifier, reader, runWrite } = await startDevice();
    const member = await getRecord(reader, 'members', ADMIN_ID);

    await runWrite((writer) =>
      writer.updateRecord('members', member, { notify_appointments: false }),
    );
    await notifier.updateNotifications();

    expect(listReminderTimes()).toEqual([]);
  });

  it('schedules only the soonest 40 reminders', async () => {
    const dailyViewings = times(60, (index) =>
      buildAppointment({ starts_at: addDays(viewing.starts_at, 59 - index).toISOString() }),
    );

    const { listReminderTimes } = await startDevice(dailyViewings);

    expect(listReminderTimes().slice(39)).toEqual(['2027-02-22T13:30:00.000Z']);
  });

  it('keeps a due reminder that the system has not delivered', async () => {
    const { dependencies, listReminderTimes, notifier } = await startDevice();
    setCurrentTime('2027-01-14T13:32:00Z');

    dependencies.systemEvents.emitForeground();
    await notifier.updateNotifications();

    expect(listReminderTimes()).toEqual(['2027-01-14T13:30:00.000Z']);
  });

  it('does not display a reminder whose time has passed', async () => {
    const { pushGateway } = await startDevice([{ ...viewing, starts_at: '2027-01-14T11:00:00Z' }]);

    expect(pushGateway.displayed).toEqual([]);
  });

  it('schedules a dropped reminder again on foreground', async () => {
    const { dependencies, listReminderTimes, notifier, pushGateway } = await startDevice();
    pushGateway.scheduled.clear();

    dependencies.systemEvents.emitForeground();
    await notifier.updateNotifications();

    expect(listReminderTimes()).toEqual(['2027-01-14T13:30:00.000Z']);
  });
});
