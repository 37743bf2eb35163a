import { createTestDevice } from '@/testing/device';
import { buildAppointment, buildDeal, buildPerson, buildProperty } from '@/testing/factories';

import { listRecentRecords } from '../recentRecords.service';

describe('listRecentRecords', () => {
  it('returns every type in the order of the links', async () => {
    const tables = {
      people: [buildPerson()],
      properties: [buildProperty()],
      deals: [buildDeal()],
      appointments: [buildAppointment()],
    };
    const { reader } = await createTestDevice({ tables });

    const records = await listRecentRecords(reader, [
      { type: 'deal', id: tables.deals[0].id },
      { type: 'person', id: tables.people[0].id },
      { type: 'appointment', id: tables.appointments[0].id },
      { type: 'property', id: tables.properties[0].id },
    ]);

    expect(records.map(({ type }) => type)).toEqual(['deal', 'person', 'appointment', 'property']);
  });

  it('omits missing, deleted and erased records', async () => {
    const erasedPerson = buildPerson({ erased_at: '2027-01-05T09:00:00.000Z' });
    const deletedProperty = buildProperty({ deleted: true });
    const { reader } = await createTestDevice({
      tables: { people: [erasedPerson], properties: [deletedProperty] },
    });

    const records = await listRecentRecords(reader, [
      { type: 'person', id: erasedPerson.id },
      { type: 'property', id: deletedProperty.id },
      { type: 'deal', id: 'missing' },
    ]);

    expect(records).toEqual([]);
  });
});
