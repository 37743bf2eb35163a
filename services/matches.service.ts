import { and, desc, eq, isNull, type SQL, sql } from 'drizzle-orm';
import union from 'lodash/union';

import { BUYER_POSITIONS } from '@/constants/records';
import type { MatchDetails } from '@/types/matching';
import type { Person, PersonRole, Property } from '@/types/records';
import { isOffMarket } from '@/utils/matching';
import { parseRequirements, type RequirementsValues } from '@/utils/validation/requirements';

import { isActive } from './database/conditions';
import type { LocalTableName, Reader } from './database/database';
import { countRows, type PageRange } from './database/queries';
import { people, properties } from './database/schema';
import { type ApplicantOperands, buildMatchColumns, buildMatchCondition } from './matchRules';
import { PERSON_SUMMARY_COLUMNS } from './people.service';
import {
  PROPERTY_SUMMARY_COLUMNS,
  PROPERTY_SUMMARY_TABLES,
  type PropertySummary,
} from './properties.service';
import type { RecordWriter } from './records/RecordWriter';

const APPLICANT_COLUMNS = {
  ...PERSON_SUMMARY_COLUMNS,
  max_price: people.max_price,
  min_bedrooms: people.min_bedrooms,
  buyer_position: people.buyer_position,
  marketing_consent: people.marketing_consent,
};

/** `BUYER_POSITIONS` starts with the buyer who is most able to proceed. */
const POSITION_ORDER = sql`instr(${JSON.stringify(BUYER_POSITIONS)}, '"' || ${people.buyer_position}) NULLS LAST`;

export const MATCHING_PROPERTY_TABLES: LocalTableName[] = [
  ...PROPERTY_SUMMARY_TABLES,
  'appointments',
];
export const MATCHING_APPLICANT_TABLES: LocalTableName[] = ['people', 'appointments'];

export type MatchingProperty = PropertySummary & MatchDetails;
export type MatchingApplicant = Pick<Person, keyof typeof APPLICANT_COLUMNS> & MatchDetails;

function getApplicantOperands(person: Person): ApplicantOperands {
  return { ...person, postcode_districts: JSON.stringify(person.postcode_districts) };
}

function matchesPerson(person: Person): SQL | undefined {
  return and(
    isActive(properties),
    eq(properties.status, 'available'),
    buildMatchCondition(getApplicantOperands(person), properties),
  );
}

function matchesProperty(property: Property): SQL | undefined {
  return isOffMarket(property)
    ? sql`false`
    : and(isActive(people), isNull(people.erased_at), buildMatchCondition(people, property));
}

/** Lists available properties: matches with the newest listing first, then the nearest misses. */
export function listMatchingProperties(
  reader: Reader,
  person: Person,
  range: PageRange,
): Promise<MatchingProperty[]> {
  const matchColumns = buildMatchColumns(getApplicantOperands(person), properties);
  return reader
    .select({ ...PROPERTY_SUMMARY_COLUMNS, ...matchColumns })
    .from(properties)
    .where(matchesPerson(person))
    .orderBy(
      matchColumns.over_budget,
      desc(properties.listed_at),
      properties.sort_key,
      properties.id,
    )
    .limit(range.limit)
    .offset(range.offset);
}

/** Lists applicants: matches with the strongest position first, then the nearest misses. */
export function listMatchingApplicants(
  reader: Reader,
  property: Property,
  range: PageRange,
): Promise<MatchingApplicant[]> {
  const matchColumns = buildMatchColumns(people, property);
  return reader
    .select({ ...APPLICANT_COLUMNS, ...matchColumns })
    .from(people)
    .where(matchesProperty(property))
    .orderBy(matchColumns.over_budget, POSITION_ORDER, people.sort_key, people.id)
    .limit(range.limit)
    .offset(range.offset);
}

export function countMatchingProperties(reader: Reader, person: Person): Promise<number> {
  return countRows(reader, properties, matchesPerson(person));
}

export function countMatchingApplicants(reader: Reader, property: Property): Promise<number> {
  return countRows(reader, people, matchesProperty(property));
}

/** Also gives the person the applicant role. */
export function saveRequirements(
  writer: RecordWriter,
  loaded: Person,
  values: RequirementsValues,
): Promise<void> {
  return writer.updateRecord('people', loaded, {
    ...parseRequirements(values),
    roles: union<PersonRole>(loaded.roles, ['applicant']),
  });
}

/** Keeps the other requirements, so that the form offers them if the person looks again. */
export function stopMatching(writer: RecordWriter, loaded: Person): Promise<void> {
  return writer.updateRecord('people', loaded, { requirement_kind: null });
}
