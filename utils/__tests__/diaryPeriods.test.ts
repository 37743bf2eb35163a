import { formatDate } from '../dates';
import {
  formatPeriod,
  getAdjacentPeriodDay,
  getDefaultStartTime,
  getPeriodDays,
} from '../diaryPeriods';

const TODAY = new Date('2027-01-14T00:00');

describe('getPeriodDays', () => {
  it('returns seven midnights for the 169-hour week of 25 October', () => {
    const days = getPeriodDays('week', new Date('2027-10-31T00:00'));

    expect(days.map((day) => formatDate(day, 'D HH:mm'))).toEqual([
      '25 00:00',
      '26 00:00',
      '27 00:00',
      '28 00:00',
      '29 00:00',
      '30 00:00',
      '31 00:00',
    ]);
  });
});

describe('getAdjacentPeriodDay', () => {
  it.each([
    ['day', '2027-03-28', 1, '2027-03-29 00:00'],
    ['threeDay', '2027-01-14', -1, '2027-01-11 00:00'],
    ['week', '2027-01-14', 1, '2027-01-18 00:00'],
    ['week', '2027-01-18', -1, '2027-01-14 00:00'],
  ] as const)('shifts mode=%s from %s by %i to %s', (mode, date, direction, expectedDay) => {
    const day = getAdjacentPeriodDay(mode, new Date(`${date}T00:00`), direction, TODAY);

    expect(formatDate(day, 'YYYY-MM-DD HH:mm')).toBe(expectedDay);
  });
});

describe('getDefaultStartTime', () => {
  it.each([
    ['2027-01-14T10:52Z', '2027-01-14T11:00:00.000Z'],
    ['2027-01-14T06:10Z', '2027-01-14T09:00:00.000Z'],
    ['2027-01-14T23:45Z', '2027-01-14T23:30:00.000Z'],
    ['2027-01-12T15:00Z', '2027-01-14T09:00:00.000Z'],
  ])('at now=%s returns %s for 14 January', (now, expectedTime) => {
    expect(getDefaultStartTime(TODAY, new Date(now)).toISOString()).toBe(expectedTime);
  });
});

describe('formatPeriod', () => {
  it.each([
    ['day', '2027-01-14', 'Today'],
    ['week', '2027-01-14', '11–17 Jan'],
    ['threeDay', '2027-01-30', '30 Jan – 1 Feb'],
  ] as const)('formats mode=%s at %s as "%s"', (mode, date, expectedText) => {
    expect(formatPeriod(getPeriodDays(mode, new Date(`${date}T00:00`)), TODAY)).toBe(expectedText);
  });
});
