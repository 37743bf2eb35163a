import type { CallOutcome } from '@/types/records';

import type { Emblem } from './records';

export const CALL_OUTCOMES: CallOutcome[] = ['spoke', 'left_message', 'no_answer', 'wrong_number'];

export const CALL_OUTCOME_EMBLEMS: Record<CallOutcome, Emblem> = {
  spoke: { icon: 'call', hue: 'green' },
  left_message: { icon: 'recording', hue: 'blue' },
  no_answer: { icon: 'notifications-off', hue: 'amber' },
  wrong_number: { icon: 'close-circle', hue: 'red' },
};
