import { randomUUID } from 'node:crypto';

import map from 'lodash/map';

import { createTestDevice } from '@/testing/device';
import {
  buildAppointment,
  buildDeal,
  buildPerson,
  buildProperty,
  buildTask,
} from '@/testing/factories';

import { readOpenRecordLabels } from '../openWork.service';

const TODAY = new Date('2027-01-14T00:00:00Z');

const person = buildPerson();
const property = buildProperty();
const appointment = buildAppointment({ property_id: property.id, person_ids: [person.id] });
const deal = buildDeal({ property_id: property.id, applicant_id: person.id });
const task = buildTask({ title: 'Collect keys', due_at: '2027-01-15T09:00:00.000Z' });
const undatedTask = buildTask({ title: 'Order the board' });

function createDevice() {
  return createTestDevice({
    tables: {
      people: [person],
      properties: [property],
      appointments: [appointment],
      deals: [deal],
      tasks: [task, undatedTask],
    },
  });
}

describe('readOpenRecordLabels', () => {
  it.each([
    ['appointments', appointment.id, 'Today, 10:00', 'Viewing · 14 Alder Crescent · Ann Reed'],
    ['deals', deal.id, '14 Alder Crescent', 'Enquiry · £612,000 · Ann Reed'],
    ['tasks', task.id, 'Collect keys', 'Tomorrow, 09:00'],
    ['people', person.id, 'Ann Reed', 'Applicant'],
  ] as const)('labels a record of %s', async (table, id, title, subtitle) => {
    const { reader } = await createDevice();

    const labels = await readOpenRecordLabels(reader, table, [id], TODAY);

    expect(labels).toEqual([{ id, title, subtitle }]);
  });

  it('keeps the order of the ids', async () => {
    const { reader } = await createDevice();

    const labels = await readOpenRecordLabels(reader, 'tasks', [undatedTask.id, task.id], TODAY);

    expect(map(labels, 'title')).toEqual(['Order the board', 'Collect keys']);
  });

  it('omits a record that is not on the device', async () => {
    const { reader } = await createDevice();

    expect(await readOpenRecordLabels(reader, 'tasks', [randomUUID()], TODAY)).toEqual([]);
  });
});
