import { DEAL_STAGES } from '@/constants/records';
import type { Appointment, DealStage, InterestLevel } from '@/types/records';

const STAGES_BY_INTEREST: Partial<Record<InterestLevel, DealStage>> = {
  keen: 'viewing',
  will_offer: 'offer',
};

/** A viewing needs feedback once it is attended, or has ended while still booked. */
export function isFeedbackDue(
  appointment: Pick<Appointment, 'type' | 'status' | 'ends_at'>,
  hasFeedback: boolean,
  now: Date,
): boolean {
  const { type, status, ends_at: endsAt } = appointment;
  if (type !== 'viewing' || hasFeedback) {
    return false;
  }
  return status === 'attended' || (status === 'booked' && new Date(endsAt) <= now);
}

/** Returns null unless `interest` implies a later stage. `currentStage` is null without a deal. */
export function getSuggestedStage(
  interest: InterestLevel,
  currentStage: DealStage | null,
): DealStage | null {
  const stage = STAGES_BY_INTEREST[interest] ?? null;
  if (stage === null || currentStage === null) {
    return stage;
  }
  return DEAL_STAGES.indexOf(stage) > DEAL_STAGES.indexOf(currentStage) ? stage : null;
}
