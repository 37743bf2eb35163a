import { buildDiaryAppointment } from '@/testing/diaryFactories';

import { buildAgendaItems } from '../diaryAgenda';
import { getPeriodDays } from '../diaryPeriods';

describe('buildAgendaItems', () => {
  const days = getPeriodDays('threeDay', new Date('2027-01-14T00:00'));
  const overnightAppointment = buildDiaryAppointment({
    id: 'overnight',
    starts_at: '2027-01-14T22:00:00.000Z',
    ends_at: '2027-01-15T01:00:00.000Z',
  });

  it('lists an overnight appointment under both days', () => {
    const items = buildAgendaItems([overnightAppointment], days, false);

    expect(items.map((item) => item.key)).toEqual(['0', '0/overnight', '1', '1/overnight', '2']);
  });

  it('stops at the last loaded day while hasNextPage is true', () => {
    const items = buildAgendaItems([overnightAppointment], days, true);

    expect(items.map((item) => item.key)).toEqual(['0', '0/overnight']);
  });
});
