import { createTestDevice } from '@/testing/device';
import {
  buildAppointment,
  buildPerson,
  buildProperty,
  buildViewingFeedback,
} from '@/testing/factories';
import type { RemoteRecord } from '@/types/records';

import {
  getAppointmentLinks,
  listAppointmentFeedback,
  saveAppointment,
} from '../appointments.service';
import { listPersonAppointments, listUpcomingAppointments } from '../appointmentSummaries.service';

const FIRST_PAGE = { offset: 0, limit: 40 };
const people = ['ann', 'tom', 'owner'].map((id) => buildPerson({ id }));
const properties = [buildProperty({ id: 'alder', owner_person_id: 'owner' })];

function buildViewingOnDay(day: number, overrides: Partial<RemoteRecord<'appointments'>> = {}) {
  return buildAppointment({
    id: `day-${day}`,
    starts_at: `2027-01-${day}T10:00:00.000Z`,
    ends_at: `2027-01-${day}T10:30:00.000Z`,
    property_id: 'alder',
    person_ids: ['tom', 'ann'],
    ...overrides,
  });
}

describe('listPersonAppointments', () => {
  it('lists upcoming appointments soonest first, then past ones latest first', async () => {
    const appointments = [
      ...[11, 20, 13, 15].map((day) => buildViewingOnDay(day)),
      buildViewingOnDay(16, { deleted: true }),
      buildViewingOnDay(17, { person_ids: ['tom'] }),
    ];
    const { reader } = await createTestDevice({ tables: { appointments } });

    const rows = await listPersonAppointments(reader, 'ann', new Date('2027-01-14'), FIRST_PAGE);

    expect(rows.map(({ id }) => id)).toEqual(['day-15', 'day-20', 'day-13', 'day-11']);
  });
});

describe('listUpcomingAppointments', () => {
  it('lists the booked appointments that have not ended', async () => {
    const appointments = [
      ...[16, 13, 14].map((day) => buildViewingOnDay(day)),
      buildViewingOnDay(15, { status: 'cancelled' }),
      buildViewingOnDay(17, { property_id: null }),
    ];
    const { reader } = await createTestDevice({ tables: { appointments } });
    const now = new Date('2027-01-14T10:15:00Z');

    const rows = await listUpcomingAppointments(reader, 'alder', now, FIRST_PAGE);

    expect(rows.map(({ id }) => id)).toEqual(['day-14', 'day-16']);
  });
});

describe('getAppointmentLinks', () => {
  it('lists the attendees in order, then the owner', async () => {
    const { reader } = await createTestDevice({ tables: { people, properties } });

    const links = await getAppointmentLinks(reader, buildViewingOnDay(14));

    expect(links.contacts.map(({ id }) => id)).toEqual(['tom', 'ann', 'owner']);
  });

  it('does not count an attending owner as a viewer', async () => {
    const { reader } = await createTestDevice({ tables: { people, properties } });

    const links = await getAppointmentLinks(reader, {
      property_id: 'alder',
      person_ids: ['owner', 'ann'],
    });

    expect(links.viewers.map(({ id }) => id)).toEqual(['ann']);
  });

  it('reports a linked record that is not on the device', async () => {
    const { reader } = await createTestDevice({ tables: { people } });

    expect(await getAppointmentLinks(reader, buildViewingOnDay(14))).toMatchObject({
      property: null,
      hasMissingLinks: true,
    });
  });
});

describe('saveAppointment', () => {
  it.each([
    ['follows a corrected property', 'bloom', ['ann'], 'ann'],
    ['follows a replaced person', 'alder', ['tom'], 'tom'],
    ['keeps its person when another is added', 'alder', ['tom', 'ann'], 'ann'],
  ])('leaves feedback that %s', async (_name, propertyId, personIds, expectedPersonId) => {
    const viewing = buildViewingOnDay(14, { person_ids: ['ann'] });
    const feedback = buildViewingFeedback({
      appointment_id: viewing.id,
      property_id: 'alder',
      person_id: 'ann',
    });
    const { reader, runWrite } = await createTestDevice({
      tables: { appointments: [viewing], viewing_feedback: [feedback] },
    });

    await runWrite((writer) =>
      saveAppointment(writer, viewing, {
        ...viewing,
        property_id: propertyId,
        person_ids: personIds,
      }),
    );

    expect(await listAppointmentFeedback(reader, viewing.id)).toMatchObject([
      { property_id: propertyId, person_id: expectedPersonId },
    ]);
  });
});

describe('saveAppointment with feedback', () => {
  async function editViewing(feedbackFields, changes) {
    const viewing = buildViewingOnDay(14, { property_id: 'alder', person_ids: [] });
    const feedback = buildViewingFeedback({
      appointment_id: viewing.id,
      property_id: 'alder',
      ...feedbackFields,
    });
    const { reader, runWrite } = await createTestDevice({
      tables: { appointments: [viewing], viewing_feedback: [feedback] },
    });
    await runWrite((writer) => saveAppointment(writer, viewing, { ...viewing, ...changes }));
    return listAppointmentFeedback(reader, viewing.id);
  }

  it('clears vendor_told_at when the property changes', async () => {
    const feedback = await editViewing(
      { vendor_told_at: '2027-01-14T12:00:00Z' },
      { property_id: 'bloom' },
    );

    expect(feedback).toMatchObject([{ vendor_told_at: null }]);
  });

  it('keeps the person of feedback whom an earlier edit removed', async () => {
    const feedback = await editViewing({ person_id: 'ann' }, { person_ids: ['iris'] });

    expect(feedback).toMatchObject([{ person_id: 'ann' }]);
  });
});
