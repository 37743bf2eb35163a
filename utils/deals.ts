import union from 'lodash/union';
import without from 'lodash/without';

import { AGREED_STAGES } from '@/constants/deals';
import { DEAL_STAGES } from '@/constants/records';
import type { ClosedStage, DealDetails, RivalDeal } from '@/types/deals';
import type {
  Deal,
  DealStage,
  Person,
  PersonRole,
  Property,
  PropertyStatus,
  StageChange,
} from '@/types/records';

import { countDaysBetween } from './dates';

export type DaysByStage = Partial<Record<DealStage, number>>;

/** A deal that fell through has reached no stage. */
function hasReachedStage(stage: DealStage, target: DealStage): boolean {
  return stage !== 'fallen_through' && DEAL_STAGES.indexOf(stage) >= DEAL_STAGES.indexOf(target);
}

export function isAcceptingMove(fromStage: DealStage, toStage: DealStage): boolean {
  return hasReachedStage(toStage, 'accepted') && !hasReachedStage(fromStage, 'accepted');
}

/** Never moves a deal backwards. A deal that fell through reopens at `minimum`. */
export function getStageAtLeast(stage: DealStage, minimum: DealStage): DealStage {
  return hasReachedStage(stage, minimum) ? stage : minimum;
}

/** Never negative, although another phone's clock can be ahead of this one. */
function countElapsedDays(start: string, end: Date | string): number {
  return Math.max(countDaysBetween(start, end), 0);
}

export function countDaysInStage(deal: Pick<Deal, 'stage_entered_at'>, today: Date): number {
  return countElapsedDays(deal.stage_entered_at, today);
}

/** Sums the days of each stage that the deal has left. `changes` has the latest move first. */
export function sumDaysByPastStage(
  deal: Pick<Deal, 'created_at'>,
  changes: Pick<StageChange, 'from_stage' | 'at'>[],
): DaysByStage {
  const daysByStage: DaysByStage = {};
  changes.forEach(({ from_stage: stage, at }, index) => {
    const enteredAt = changes[index + 1]?.at ?? deal.created_at;
    daysByStage[stage] = (daysByStage[stage] ?? 0) + countElapsedDays(enteredAt, at);
  });
  return daysByStage;
}

/** Is 100 only for equal amounts, and null if either amount is not set. */
export function getPercentOfAsking(amount: number, askingPrice: number): number | null {
  if (amount === 0 || askingPrice === 0) {
    return null;
  }
  const percent = Math.round((amount / askingPrice) * 100);
  return percent === 100 ? percent + Math.sign(amount - askingPrice) : percent;
}

export function isAboveAdvertisedRent(
  amount: number,
  property: Pick<Property, 'kind' | 'price'>,
): boolean {
  return property.kind === 'let' && property.price > 0 && amount > property.price;
}

export function canMarkUnderOffer(property: Pick<Property, 'status' | 'deleted'>): boolean {
  return !property.deleted && property.status !== 'under_offer' && property.status !== 'sold_let';
}

export function listAgreedRivals(rivals: RivalDeal[]): RivalDeal[] {
  return rivals.filter((rival) => AGREED_STAGES.includes(rival.deal.stage));
}

/** Returns the property status that matches closing the deal at `stage`, or null for no change. */
export function suggestPropertyStatus(
  { deal, property, rivals }: Pick<DealDetails, 'deal' | 'property' | 'rivals'>,
  stage: ClosedStage,
): PropertyStatus | null {
  if (!property || property.deleted) {
    return null;
  }
  if (stage === 'completed') {
    return property.status === 'sold_let' ? null : 'sold_let';
  }
  const isOffMarket =
    property.status === 'under_offer' ||
    (property.status === 'sold_let' && hasReachedStage(deal.stage, 'accepted'));
  return isOffMarket && listAgreedRivals(rivals).length === 0 ? 'available' : null;
}

/** True if moving to `stage` completes a let whose applicant can still be edited. */
export function isTenancyStart(
  { deal, applicant }: Pick<DealDetails, 'deal' | 'applicant'>,
  stage: DealStage,
): boolean {
  const isEditable = applicant !== null && !applicant.deleted && !applicant.erased_at;
  return stage === 'completed' && deal.kind === 'let' && isEditable;
}

/** A new tenant stops being an applicant, unless they are looking to buy. */
export function buildTenantFields(person: Person): Pick<Person, 'roles' | 'requirement_kind'> {
  const roles = union<PersonRole>(person.roles, ['tenant']);
  return person.requirement_kind === 'sale'
    ? { roles, requirement_kind: 'sale' }
    : { roles: without(roles, 'applicant'), requirement_kind: null };
}
