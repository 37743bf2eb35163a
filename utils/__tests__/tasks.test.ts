import { findDueShortcut, formatTaskTiming, getDefaultDueAt, getShortcutDueAt } from '../tasks';

const NOW = new Date('2027-06-15T10:00:00+01:00');

describe('getShortcutDueAt', () => {
  it.each([
    ['today', '2027-06-15T16:00:00.000Z'],
    ['tomorrow', '2027-06-16T08:00:00.000Z'],
    ['nextWeek', '2027-06-22T08:00:00.000Z'],
    ['none', null],
  ] as const)('maps %s to %s', (shortcut, expectedDueAt) => {
    expect(getShortcutDueAt(shortcut, NOW)).toBe(expectedDueAt);
  });

  it('returns 23:59 for today after working hours', () => {
    const evening = new Date('2027-06-15T17:00:00+01:00');

    expect(getShortcutDueAt('today', evening)).toBe('2027-06-15T22:59:00.000Z');
  });
});

describe('findDueShortcut', () => {
  it.each([
    ['2027-06-14T23:00:00.000Z', 'today'],
    ['2027-06-16T15:45:00.000Z', 'tomorrow'],
    ['2027-06-18T08:00:00.000Z', undefined],
    [null, 'none'],
  ])('maps %s to %s', (dueAt, expectedShortcut) => {
    expect(findDueShortcut(dueAt, NOW)).toBe(expectedShortcut);
  });
});

describe('getDefaultDueAt', () => {
  it.each([
    ['2027-06-18T08:00:00.000Z', '2027-06-18T08:00:00.000Z'],
    ['2027-06-10T08:00:00.000Z', '2027-06-15T16:00:00.000Z'],
  ])('maps diaryTime=%s to %s', (diaryTime, expectedDueAt) => {
    expect(getDefaultDueAt(new Date(diaryTime), NOW)).toBe(expectedDueAt);
  });
});

describe('formatTaskTiming', () => {
  it.each([
    ['2027-06-16T08:00:00.000Z', null, 'Tomorrow, 09:00'],
    ['2027-06-16T08:00:00.000Z', '2027-06-15T08:00:00.000Z', 'Done today'],
    [null, '2027-06-14T08:00:00.000Z', 'Done yesterday'],
    [null, '2027-06-10T08:00:00.000Z', 'Done Thu 10 Jun'],
    [null, null, null],
  ])('formats due_at=%s and done_at=%s as %s', (dueAt, doneAt, expectedText) => {
    expect(formatTaskTiming({ due_at: dueAt, done_at: doneAt }, NOW)).toBe(expectedText);
  });
});
