/** On Android, the camera and the share sheet also put the app in the background. */
const GRACE_PERIOD_MS = 60_000;

export type LockState =
  { status: 'unlocked' } | { status: 'background'; sinceMs: number } | { status: 'locked' };

export function enterBackground(state: LockState, nowMs: number): LockState {
  return state.status === 'unlocked' ? { status: 'background', sinceMs: nowMs } : state;
}

export function enterForeground(state: LockState, nowMs: number): LockState {
  if (state.status !== 'background') {
    return state;
  }
  // A negative `elapsedMs` means that the phone's clock was set back.
  const elapsedMs = nowMs - state.sinceMs;
  return { status: elapsedMs >= 0 && elapsedMs < GRACE_PERIOD_MS ? 'unlocked' : 'locked' };
}
