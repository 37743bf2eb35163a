import { enterBackground, enterForeground } from '../appLock';

describe('app lock state', () => {
  it.each([
    [0, 'unlocked'],
    [59_999, 'unlocked'],
    [60_000, 'locked'],
    [-1, 'locked'],
  ])('after %i ms in the background is %s', (elapsedMs, expectedStatus) => {
    const state = enterBackground({ status: 'unlocked' }, 1_000);

    expect(enterForeground(state, 1_000 + elapsedMs).status).toBe(expectedStatus);
  });

  it('stays locked after a brief time in the background', () => {
    const state = enterBackground({ status: 'locked' }, 1_000);

    expect(enterForeground(state, 1_001).status).toBe('locked');
  });
});
