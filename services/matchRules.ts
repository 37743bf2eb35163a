import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { NEAR_MISS_PERCENT } from '@/constants/matching';
import type { MatchDetails, Requirements } from '@/types/matching';

// Each side of a rule is either a table's columns or one record's values, so both directions share
// the same SQL. SQLite evaluates an expression of bound values once, not once per row.
type Operand = SQLWrapper | string | number | null;
export type ApplicantOperands = Record<'id' | keyof Requirements, Operand>;
export type PropertyOperands = Record<
  'id' | 'kind' | 'price' | 'bedrooms' | 'postcode' | 'owner_person_id',
  Operand
>;

/** A full postcode always ends in a digit and two letters, so "BA14LP" is in BA1, not BA14. */
function buildDistrict(postcode: Operand): SQL {
  const compact = sql`replace(${postcode}, ' ', '')`;
  return sql`iif(
    ${compact} GLOB '??*[0-9][A-Z][A-Z]',
    substr(${compact}, 1, length(${compact}) - 3),
    substr(${postcode}, 1, instr(${postcode} || ' ', ' ') - 1)
  )`;
}

/** A London district contains its lettered subdistricts: SW1 matches SW1A, but not SW10. */
function buildMatchedDistrict(
  applicant: ApplicantOperands,
  property: PropertyOperands,
): SQL<string | null> {
  const district = buildDistrict(property.postcode);
  const parentDistrict = sql`rtrim(${district}, 'ABCDEFGHIJKLMNOPQRSTUVWXYZ')`;
  // The quotes match a whole element of the JSON array, without the cost of parsing it.
  return sql`CASE
    WHEN instr(${applicant.postcode_districts}, '"' || ${district} || '"') THEN ${district}
    WHEN instr(${applicant.postcode_districts}, '"' || ${parentDistrict} || '"') THEN ${parentDistrict}
  END`;
}

/** True for a match or a near miss. A price of 0 is unknown, and matches no budget. */
export function buildMatchCondition(applicant: ApplicantOperands, property: PropertyOperands): SQL {
  return sql`${property.kind} = ${applicant.requirement_kind}
    AND ${property.price} > 0
    AND ${property.price} >= ifnull(${applicant.min_price}, 0)
    AND (
      ${applicant.max_price} IS NULL
      OR ${property.price} * 100 <= ${applicant.max_price} * ${100 + NEAR_MISS_PERCENT}
    )
    AND ${property.bedrooms} >= ifnull(${applicant.min_bedrooms}, 0)
    AND ${property.owner_person_id} IS NOT ${applicant.id}
    AND (
      ${applicant.postcode_districts} = '[]'
      OR ${buildMatchedDistrict(applicant, property)} IS NOT NULL
    )`;
}

export function buildMatchColumns(
  applicant: ApplicantOperands,
  property: PropertyOperands,
): { [Name in keyof MatchDetails]: SQL<MatchDetails[Name]> } {
  const isPairViewing = sql`appointment_people.person_id = ${applicant.id}
    AND appointments.property_id = ${property.id}
    AND appointments.type = 'viewing' AND NOT appointments.deleted`;

  return {
    over_budget: sql`ifnull(max(${property.price} - ${applicant.max_price}, 0), 0)`,
    district: buildMatchedDistrict(applicant, property),
    // 'attended' sorts before 'booked', so it takes precedence.
    viewing_status: sql`(
      SELECT min(appointments.status)
      FROM appointment_people CROSS JOIN appointments ON appointments.id = appointment_id
      WHERE ${isPairViewing} AND appointments.status IN ('attended', 'booked')
    )`,
  };
}
