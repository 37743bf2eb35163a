import times from 'lodash/times';

import { getInitialScrollOffset, getScrollShift } from '../diaryScroll';

const MINUTE_OFFSETS = times(1441, (minute) => 2 * minute);
const VIEWPORT = { minuteOffsets: MINUTE_OFFSETS, visibleHeight: 400 };
const BLOCKS = [
  { startMinute: 600, endMinute: 630 },
  { startMinute: 1170, endMinute: 1200 },
];

describe('getInitialScrollOffset', () => {
  it.each([
    ['the current time at 14:00, with no block in view', 840, 1520],
    ['the current time at 19:00, with a block in view', 1140, 2120],
    ['the first block at 01:00', 60, 1200],
    ['the first block at 23:00', 1380, 1200],
    ['the first block on another day', null, 1200],
  ])('shows %s', (_description, currentMinute, expectedOffset) => {
    expect(getInitialScrollOffset(BLOCKS, currentMinute, VIEWPORT)).toBe(expectedOffset);
  });

  it('shows the opening time of an empty day at 01:00', () => {
    expect(getInitialScrollOffset([], 60, VIEWPORT)).toBe(1080);
  });
});

describe('getScrollShift', () => {
  const stretchedOffsets = [
    ...MINUTE_OFFSETS.slice(0, 600),
    ...MINUTE_OFFSETS.slice(600).map((offset) => offset + 30),
  ];

  it.each([
    ['above the stretched minutes', 1000, 0],
    ['below the stretched minutes', 1400, 30],
    ['past the end of the grid', 3000, 30],
  ])('keeps the top minute of a viewport %s', (_description, scrollOffset, expectedShift) => {
    expect(getScrollShift(scrollOffset, MINUTE_OFFSETS, stretchedOffsets)).toBe(expectedShift);
  });
});
