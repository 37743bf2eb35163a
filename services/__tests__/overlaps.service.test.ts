import { createTestDevice } from '@/testing/device';
import { buildAppointment, COLLEAGUE_ID } from '@/testing/factories';
import type { RemoteRecord } from '@/types/records';

import { findOverlap } from '../overlaps.service';

function buildBooking(
  start: string,
  end: string,
  overrides: Partial<RemoteRecord<'appointments'>> = {},
) {
  return buildAppointment({
    starts_at: `2027-01-14T${start}:00.000Z`,
    ends_at: `2027-01-14T${end}:00.000Z`,
    ...overrides,
  });
}

const PROPOSED_BOOKING = buildBooking('10:15', '10:45');

async function findOverlapWith(...appointments: RemoteRecord<'appointments'>[]) {
  const { reader } = await createTestDevice({ tables: { appointments } });
  return findOverlap(reader, PROPOSED_BOOKING);
}

describe('findOverlap', () => {
  it.each([
    ['ends at its start', buildBooking('09:45', '10:15')],
    ['starts at its end', buildBooking('10:45', '11:15')],
    ['is cancelled', buildBooking('10:00', '10:30', { status: 'cancelled' })],
    ['is deleted', buildBooking('10:00', '10:30', { deleted: true })],
    ['has another assignee', buildBooking('10:00', '10:30', { assignee_id: COLLEAGUE_ID })],
    ['is the booking itself', PROPOSED_BOOKING],
  ])('ignores an appointment that %s', async (_name, appointment) => {
    expect(await findOverlapWith(appointment)).toBeNull();
  });

  it('finds an appointment that started on the previous day', async () => {
    const overnight = buildAppointment({ starts_at: '2027-01-13T22:30:00.000Z' });

    expect(await findOverlapWith(overnight)).toMatchObject({
      nextFreeStart: '2027-01-14T10:30:00.000Z',
    });
  });

  it('returns the earliest overlapped appointment and counts the others', async () => {
    const overlap = await findOverlapWith(
      buildBooking('10:30', '11:00'),
      buildBooking('10:00', '10:30'),
    );

    expect(overlap).toMatchObject({
      first: { starts_at: '2027-01-14T10:00:00.000Z' },
      otherCount: 1,
    });
  });

  it('skips gaps shorter than the booking for the next free start', async () => {
    const overlap = await findOverlapWith(
      buildBooking('10:00', '10:30'),
      buildBooking('10:50', '12:00'),
      buildBooking('11:00', '11:15'),
      buildBooking('12:30', '13:00'),
    );

    expect(overlap?.nextFreeStart).toBe('2027-01-14T12:00:00.000Z');
  });
});
