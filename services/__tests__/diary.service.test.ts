import { createTestDevice } from '@/testing/device';
import {
  ADMIN_ID,
  buildAppointment,
  buildPerson,
  buildProperty,
  buildViewingFeedback,
  COLLEAGUE_ID,
} from '@/testing/factories';
import { getPeriodDays } from '@/utils/diaryPeriods';

import {
  countAppointmentsByDay,
  countDiaryAppointments,
  listDiaryAppointments,
  listOverviewIntervals,
} from '../diary.service';

const DAY = new Date('2027-01-14T00:00');
const BRANCH_DAY = { days: [DAY], assigneeId: null };
const BRANCH_WEEK = { days: getPeriodDays('week', DAY), assigneeId: null };

describe('listDiaryAppointments', () => {
  it('joins the property and the first person', async () => {
    const property = buildProperty();
    const people = [buildPerson(), buildPerson({ first_name: 'Tom' })];
    const appointments = [
      buildAppointment({ property_id: property.id, person_ids: people.map(({ id }) => id) }),
    ];
    const { reader } = await createTestDevice({
      tables: { appointments, people, properties: [property] },
    });

    expect(await listDiaryAppointments(reader, BRANCH_DAY)).toMatchObject([
      {
        property: { address_line: '14 Alder Crescent', deleted: false },
        person: { first_name: 'Ann', last_name: 'Reed', deleted: false },
        person_count: 2,
      },
    ]);
  });

  it('reads only the first 80 characters of the notes', async () => {
    const appointments = [buildAppointment({ notes: 'a'.repeat(81) })];
    const { reader } = await createTestDevice({ tables: { appointments } });

    const [appointment] = await listDiaryAppointments(reader, BRANCH_DAY);

    expect(appointment.notes_excerpt).toHaveLength(80);
  });

  it('lists an appointment whose linked records are not on the device', async () => {
    const appointments = [buildAppointment({ property_id: 'missing', person_ids: ['missing'] })];
    const { reader } = await createTestDevice({ tables: { appointments } });

    expect(await listDiaryAppointments(reader, BRANCH_DAY)).toMatchObject([
      { property: null, person: null },
    ]);
  });

  it.each([
    [false, true],
    [true, false],
  ])('maps feedback with deleted=%s to has_feedback=%s', async (deleted, hasFeedback) => {
    const viewing = buildAppointment();
    const feedback = buildViewingFeedback({ appointment_id: viewing.id, deleted });
    const { reader } = await createTestDevice({
      tables: { appointments: [viewing], viewing_feedback: [feedback] },
    });

    expect(await listDiaryAppointments(reader, BRANCH_DAY)).toMatchObject([
      { has_feedback: hasFeedback },
    ]);
  });

  it('pages in start order', async () => {
    const appointments = [
      buildAppointment({ type: 'meeting' }),
      buildAppointment({ starts_at: '2027-01-14T09:00:00.000Z' }),
    ];
    const { reader } = await createTestDevice({ tables: { appointments } });

    const page = await listDiaryAppointments(reader, BRANCH_WEEK, { offset: 1, limit: 1 });

    expect(page).toMatchObject([{ type: 'meeting' }]);
  });
});

describe('countDiaryAppointments', () => {
  it.each([
    [ADMIN_ID, 1],
    [null, 2],
  ])('counts the active appointments of assigneeId=%s', async (assigneeId, expectedCount) => {
    const appointments = [
      buildAppointment(),
      buildAppointment({ deleted: true }),
      buildAppointment({ assignee_id: COLLEAGUE_ID }),
    ];
    const { reader } = await createTestDevice({ tables: { appointments } });

    expect(await countDiaryAppointments(reader, { days: [DAY], assigneeId })).toBe(expectedCount);
  });
});

describe('countAppointmentsByDay', () => {
  it.each([
    ['2027-10-31T23:30Z', '2027-11-01T00:00Z', [0, 0, 0, 0, 0, 0, 1]],
    ['2027-10-25T23:00+01:00', '2027-10-26T00:00+01:00', [1, 0, 0, 0, 0, 0, 0]],
    ['2027-10-25T22:00+01:00', '2027-10-26T01:00+01:00', [1, 1, 0, 0, 0, 0, 0]],
    ['2027-10-24T12:01+01:00', '2027-10-25T00:01+01:00', [1, 0, 0, 0, 0, 0, 0]],
  ])(
    'counts %s to %s in the week of 25 October as %j',
    async (startsAt, endsAt, expectedCounts) => {
      const appointments = [buildAppointment({ starts_at: startsAt, ends_at: endsAt })];
      const { reader } = await createTestDevice({ tables: { appointments } });
      const days = getPeriodDays('week', new Date('2027-10-25T00:00'));

      expect(await countAppointmentsByDay(reader, { days, assigneeId: null })).toEqual(
        expectedCounts,
      );
    },
  );
});

describe('listOverviewIntervals', () => {
  it('reads identical intervals once', async () => {
    const appointments = [buildAppointment(), buildAppointment({ assignee_id: COLLEAGUE_ID })];
    const { reader } = await createTestDevice({ tables: { appointments } });

    expect(await listOverviewIntervals(reader, BRANCH_WEEK)).toEqual([
      {
        type: 'viewing',
        status: 'booked',
        starts_at: 1_799_920_800_000,
        ends_at: 1_799_922_600_000,
      },
    ]);
  });
});
