import { getInitialTopMinute } from '../diaryScroll';

const VISIBLE_MINUTES = 200;
const BLOCKS = [
  { startMinute: 600, endMinute: 630 },
  { startMinute: 1170, endMinute: 1200 },
];

describe('getInitialTopMinute', () => {
  it.each([
    ['the current time at 14:00, with no block in view', 840, 760],
    ['the current time at 19:00, with a block in view', 1140, 1060],
    ['the first block at 01:00', 60, 600],
    ['the first block at 23:00', 1380, 600],
    ['the first block on another day', null, 600],
  ])('shows %s', (_description, currentMinute, expectedMinute) => {
    expect(getInitialTopMinute(BLOCKS, currentMinute, VISIBLE_MINUTES)).toBe(expectedMinute);
  });

  it('shows the opening time of an empty day at 01:00', () => {
    expect(getInitialTopMinute([], 60, VISIBLE_MINUTES)).toBe(540);
  });
});
