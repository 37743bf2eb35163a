import { addDays, setMinuteOfDay } from './dates';

export const FOLLOW_UP_CHOICES = ['none', 'tomorrow', 'inTwoDays', 'nextWeek'] as const;

export type FollowUpChoice = (typeof FOLLOW_UP_CHOICES)[number];

const DAYS_AHEAD = { tomorrow: 1, inTwoDays: 2, nextWeek: 7 };
const START_OF_WORK_MINUTE = 9 * 60;

/** Returns the `due_at` of the follow-up task, or null if `choice` asks for no task. */
export function getFollowUpDueAt(choice: FollowUpChoice | null, now: Date): string | null {
  if (choice === null || choice === 'none') {
    return null;
  }
  return setMinuteOfDay(addDays(now, DAYS_AHEAD[choice]), START_OF_WORK_MINUTE).toISOString();
}
