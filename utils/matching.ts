import chunk from 'lodash/chunk';
import compact from 'lodash/compact';

import { t } from '@/locales';
import type { MatchDetails, Requirements } from '@/types/matching';
import type { Property, PropertyKind } from '@/types/records';

import { formatExactAmount } from './dealLabels';
import { formatPounds } from './money';

/** A label has one line, and this many districts fit on the narrowest phone. */
const DISTRICTS_PER_LABEL = 5;

export interface MatchReason {
  label: string;
  isMet: boolean;
}

/** A draft or a property under offer still lists applicants, as prospects or as backups. */
export function isOffMarket({ status, deleted }: Pick<Property, 'status' | 'deleted'>): boolean {
  return deleted || status === 'sold_let' || status === 'withdrawn';
}

/** "Up to £650,000", "From £900 pcm" or "£500,000 to £650,000". Null without a limit. */
export function formatBudget(
  { min_price: min, max_price: max }: Pick<Requirements, 'min_price' | 'max_price'>,
  kind: PropertyKind,
): string | null {
  if (max === null) {
    return min ? t('matching.requirements.from', { price: formatExactAmount(min, kind) }) : null;
  }
  const price = formatExactAmount(max, kind);
  return min
    ? t('matching.requirements.range', { min: formatPounds(min), max: price })
    : t('matching.requirements.upTo', { price });
}

/** ["To buy", "Up to £650,000", "3+ beds", "BA1, BA2"], or [] for a person who is not looking. */
export function listRequirementLabels(requirements: Requirements): string[] {
  const { requirement_kind: kind, min_bedrooms: bedroomCount } = requirements;
  if (kind === null) {
    return [];
  }
  return compact([
    t(`matching.requirements.kind.${kind}`),
    formatBudget(requirements, kind),
    bedroomCount ? t('matching.requirements.bedrooms', { count: bedroomCount }) : null,
    ...chunk(requirements.postcode_districts, DISTRICTS_PER_LABEL).map((group) => group.join(', ')),
  ]);
}

export function listMatchReasons(
  { over_budget: overBudget, district }: MatchDetails,
  {
    max_price: maxPrice,
    min_bedrooms: bedroomCount,
  }: Pick<Requirements, 'max_price' | 'min_bedrooms'>,
  kind: PropertyKind,
): MatchReason[] {
  const budgetLabel =
    overBudget > 0
      ? t('matching.reason.overBudget', { amount: formatExactAmount(overBudget, kind) })
      : t(`matching.reason.${maxPrice === null ? 'noBudget' : 'withinBudget'}`);
  const otherLabels = compact([
    bedroomCount ? t('matching.requirements.bedrooms', { count: bedroomCount }) : null,
    district ?? t('matching.reason.anyDistrict'),
  ]);

  return [
    { label: budgetLabel, isMet: overBudget === 0 },
    ...otherLabels.map((label) => ({ label, isMet: true })),
  ];
}
