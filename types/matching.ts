import type { Person } from './records';

export type Requirements = Pick<
  Person,
  'requirement_kind' | 'min_price' | 'max_price' | 'min_bedrooms' | 'postcode_districts'
>;

/** Describes one pair of an applicant and a property. */
export interface MatchDetails {
  /** Pence above the applicant's `max_price`. More than 0 for a near miss. */
  over_budget: number;
  /** The applicant's district that contains the property, or null if they accept any. */
  district: string | null;
  viewing_status: 'attended' | 'booked' | null;
}
