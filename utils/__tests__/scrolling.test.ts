import { getRevealingOffset } from '../scrolling';

describe('getRevealingOffset', () => {
  it.each([
    ['keeps the offset for a visible target', { top: 150, height: 70 }, 100],
    ['scrolls down to a target below the viewport', { top: 600, height: 70 }, 478],
    ['scrolls up to a target above the viewport', { top: 40, height: 70 }, 32],
    ['stops at the start of the content', { top: 2, height: 70 }, 0],
    ['shows the end of a target taller than the viewport', { top: 100, height: 300 }, 208],
  ])('%s', (_name, target, expectedOffset) => {
    expect(getRevealingOffset(target, { top: 100, height: 200 })).toBe(expectedOffset);
  });

  it('keeps the offset until the viewport is measured', () => {
    expect(getRevealingOffset({ top: 600, height: 70 }, { top: 0, height: 0 })).toBe(0);
  });
});
