import { createTestDevice } from '@/testing/device';
import { ADMIN_ID, buildAppointment, buildPerson, buildProperty } from '@/testing/factories';

import { getRecord } from '../database/queries';
import { deals } from '../database/schema';
import { linkPerson, listOwnedProperties } from '../personLinks.service';

const ann = buildPerson();
const tom = buildPerson({ first_name: 'Tom' });
const property = buildProperty({ price: 45_000_000 });
const appointment = buildAppointment({ person_ids: [tom.id] });
const tables = {
  people: [ann, tom],
  properties: [property, buildProperty({ owner_person_id: ann.id, deleted: true })],
  appointments: [appointment],
};

describe('linkPerson', () => {
  it('appends an attendee to the appointment', async () => {
    const { reader, runWrite } = await createTestDevice({ tables });

    await runWrite((writer) =>
      linkPerson(writer, ann.id, { kind: 'attendee', recordId: appointment.id }),
    );

    expect(await getRecord(reader, 'appointments', appointment.id)).toMatchObject({
      person_ids: [tom.id, ann.id],
    });
  });

  it('adds the property to an owner’s undeleted properties', async () => {
    const { reader, runWrite } = await createTestDevice({ tables });

    await runWrite((writer) =>
      linkPerson(writer, ann.id, { kind: 'owner', recordId: property.id }),
    );

    expect(await listOwnedProperties(reader, ann.id, { offset: 0, limit: 40 })).toMatchObject([
      { id: property.id },
    ]);
  });

  it('creates an enquiry at the asking price', async () => {
    const { reader, runWrite } = await createTestDevice({ tables });

    await runWrite((writer) =>
      linkPerson(writer, ann.id, { kind: 'enquiry', recordId: property.id }),
    );

    expect(await reader.select().from(deals)).toMatchObject([
      { applicant_id: ann.id, stage: 'enquiry', value: 45_000_000, assignee_id: ADMIN_ID },
    ]);
  });
});
