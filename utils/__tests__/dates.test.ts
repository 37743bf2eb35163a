import {
  addDays,
  countDaysBetween,
  formatRelativeDay,
  getStartOfWeek,
  setMinuteOfDay,
} from '../dates';

describe('addDays', () => {
  it('keeps the time of day across a clock change', () => {
    expect(addDays('2027-03-27T10:00:00Z', 1).toISOString()).toBe('2027-03-28T09:00:00.000Z');
  });
});

describe('setMinuteOfDay', () => {
  it('sets the clock time on the day of a clock change', () => {
    expect(setMinuteOfDay('2027-03-28T00:00:00Z', 600).toISOString()).toBe(
      '2027-03-28T09:00:00.000Z',
    );
  });
});

describe('getStartOfWeek', () => {
  it('returns the previous Monday for a Sunday', () => {
    expect(getStartOfWeek('2027-01-17T12:00:00Z').toISOString()).toBe('2027-01-11T00:00:00.000Z');
  });
});

describe('countDaysBetween', () => {
  it('counts a 23-hour day as one day', () => {
    expect(countDaysBetween('2027-03-28T12:00:00Z', '2027-03-29T06:00:00Z')).toBe(1);
  });
});

describe('formatRelativeDay', () => {
  it.each([
    ['2027-01-13T23:59:00Z', 'Yesterday'],
    ['2027-01-14T00:00:00Z', 'Today'],
    ['2027-01-15T09:00:00Z', 'Tomorrow'],
    ['2027-01-16T09:00:00Z', 'Sat 16 Jan'],
    ['2026-12-24T09:00:00Z', 'Thu 24 Dec 2026'],
  ])('formats %s as %j', (date, expectedText) => {
    expect(formatRelativeDay(date, new Date('2027-01-14T10:52:00Z'))).toBe(expectedText);
  });
});
