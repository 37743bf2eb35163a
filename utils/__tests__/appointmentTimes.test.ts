import {
  buildDefaultSchedule,
  changeEnd,
  changeStart,
  changeType,
  findNextDayEnd,
  moveSchedule,
} from '../appointmentTimes';
import { formatTime } from '../dates';

const VIEWING = buildDefaultSchedule('viewing', '2027-01-14T10:00:00Z');
const EDITED_VIEWING = changeEnd(VIEWING, new Date('2027-01-14T11:15:00Z'));
const OVERNIGHT_VIEWING = {
  ...EDITED_VIEWING,
  starts_at: '2027-01-14T22:00:00.000Z',
  ends_at: '2027-01-15T01:30:00.000Z',
};

describe('buildDefaultSchedule', () => {
  it.each([
    ['viewing', '2027-01-14T10:30:00.000Z'],
    ['valuation', '2027-01-14T11:00:00.000Z'],
  ] as const)('ends a 10:00 %s at %s', (type, expectedEnd) => {
    expect(buildDefaultSchedule(type, '2027-01-14T10:00:00Z').ends_at).toBe(expectedEnd);
  });

  it('ends a viewing from 00:45 at 02:15 when the clocks go forward', () => {
    const schedule = buildDefaultSchedule('viewing', '2027-03-28T00:45:00Z');

    expect(formatTime(schedule.ends_at)).toBe('02:15');
  });

  it('lasts 30 elapsed minutes when the clocks go back', () => {
    const schedule = buildDefaultSchedule('viewing', '2027-10-31T01:45:00+01:00');

    expect(schedule.ends_at).toBe('2027-10-31T01:15:00.000Z');
  });
});

describe('changeType', () => {
  it('applies the default duration of the new type', () => {
    expect(changeType(VIEWING, 'valuation').ends_at).toBe('2027-01-14T11:00:00.000Z');
  });

  it('keeps an edited end, even one that equals the default', () => {
    const schedule = changeEnd(VIEWING, new Date('2027-01-14T10:30:00Z'));

    expect(changeType(schedule, 'valuation').ends_at).toBe('2027-01-14T10:30:00.000Z');
  });

  it('keeps the custom duration of a saved appointment', () => {
    const schedule = { ...VIEWING, ends_at: '2027-01-14T12:00:00.000Z' };

    expect(changeType(schedule, 'valuation').ends_at).toBe('2027-01-14T12:00:00.000Z');
  });
});

describe('changeStart', () => {
  it.each([
    ['moves an unedited end', VIEWING, '2027-01-14T14:00:00Z', '2027-01-14T14:30:00.000Z'],
    ['moves the end past midnight', VIEWING, '2027-01-14T23:45:00Z', '2027-01-15T00:15:00.000Z'],
    ['keeps an edited end', EDITED_VIEWING, '2027-01-14T10:30:00Z', '2027-01-14T11:15:00.000Z'],
    [
      'keeps an edited clock time on a summer date',
      EDITED_VIEWING,
      '2027-03-28T10:00:00+01:00',
      '2027-03-28T10:15:00.000Z',
    ],
    [
      'keeps an overnight end on the next day',
      OVERNIGHT_VIEWING,
      '2027-03-28T22:00:00+01:00',
      '2027-03-29T00:30:00.000Z',
    ],
  ])('%s', (_name, schedule, start, expectedEnd) => {
    expect(changeStart(schedule, new Date(start)).ends_at).toBe(expectedEnd);
  });
});

describe('changeEnd', () => {
  it.each([
    [
      'leaves an end before the start on the same day',
      VIEWING,
      '2027-01-14T09:00:00Z',
      '2027-01-14T09:00:00.000Z',
    ],
    [
      'keeps an overnight schedule overnight',
      OVERNIGHT_VIEWING,
      '2027-01-15T02:00:00Z',
      '2027-01-15T02:00:00.000Z',
    ],
    [
      'returns an overnight end to the first day',
      OVERNIGHT_VIEWING,
      '2027-01-15T23:00:00Z',
      '2027-01-14T23:00:00.000Z',
    ],
  ])('%s', (_name, schedule, end, expectedEnd) => {
    expect(changeEnd(schedule, new Date(end)).ends_at).toBe(expectedEnd);
  });
});

describe('moveSchedule', () => {
  it('keeps the duration of an edited schedule', () => {
    expect(moveSchedule(EDITED_VIEWING, '2027-01-14T13:00:00Z').ends_at).toBe(
      '2027-01-14T14:15:00.000Z',
    );
  });
});

describe('findNextDayEnd', () => {
  it('returns an end exactly 12 hours after the start', () => {
    expect(findNextDayEnd('2027-01-14T20:00:00Z', 8 * 60)).toEqual(
      new Date('2027-01-15T08:00:00Z'),
    );
  });

  it('returns null when the clocks going back make the duration 13 hours', () => {
    expect(findNextDayEnd('2027-10-30T20:00:00+01:00', 8 * 60)).toBeNull();
  });
});
