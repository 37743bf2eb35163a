import { and, asc, desc, gte, isNull, lt, ne, type SQL, sql } from 'drizzle-orm';

import type { Person, PersonRole } from '@/types/records';
import { getLetterSortKey } from '@/utils/peopleIndex';
import { type ContactMethodField, getContactMethodTerm, getSearchTerms } from '@/utils/searchText';

import { isActive, matchesSearch } from './database/conditions';
import type { Reader } from './database/database';
import { countRows, type PageRange } from './database/queries';
import { people } from './database/schema';
import type { RecordWriter } from './records/RecordWriter';
import type { RecordChanges } from './records/types';

/** The columns that a `PersonRow` shows. */
export const PERSON_SUMMARY_COLUMNS = {
  id: people.id,
  first_name: people.first_name,
  last_name: people.last_name,
  roles: people.roles,
  phones: people.phones,
  postcode: people.postcode,
  deleted: people.deleted,
};

const LISTED_PERSON_COLUMNS = {
  ...PERSON_SUMMARY_COLUMNS,
  emails: people.emails,
  sort_key: people.sort_key,
};

export type PersonSummary = Pick<Person, keyof typeof PERSON_SUMMARY_COLUMNS>;

export type ListedPerson = Pick<typeof people.$inferSelect, keyof typeof LISTED_PERSON_COLUMNS>;

export interface PeopleFilter {
  searchText: string;
  role?: PersonRole | null;
}

/** Ranking every match of a common term would sort most of the table. */
const MAX_RANKED_MATCHES = 250;

const IS_LISTED = and(isActive(people), isNull(people.erased_at));

function matchesFilter({ searchText, role }: PeopleFilter): SQL | undefined {
  return and(
    matchesSearch(people.search_text, searchText),
    role ? sql`instr(${people.roles}, ${JSON.stringify(role)}) > 0` : undefined,
    IS_LISTED,
  );
}

function selectPeople(
  reader: Reader,
  condition: SQL | undefined,
  range: PageRange,
  direction: typeof asc = asc,
): Promise<ListedPerson[]> {
  return reader
    .select(LISTED_PERSON_COLUMNS)
    .from(people)
    .where(condition)
    .orderBy(direction(people.sort_key))
    .limit(range.limit)
    .offset(range.offset);
}

/** Alphabetical, but a match at the start of a word ranks first: "ann" lists Ann before Hannah. */
export function listPeople(
  reader: Reader,
  filter: PeopleFilter,
  range: PageRange,
): Promise<PersonSummary[]> {
  const [firstTerm = ''] = getSearchTerms(filter.searchText);
  // Matching and ranking read only the index, so the table is read for one page of people.
  const matches = sql`
    SELECT rowid AS row_id, instr(search_text, ${` ${firstTerm}`}) > 0 AS is_word_start,
      row_number() OVER (ORDER BY sort_key) AS position
    FROM people WHERE ${matchesFilter(filter)}
    ORDER BY sort_key LIMIT ${Math.max(MAX_RANKED_MATCHES, range.offset + range.limit)}`;
  const page = sql`
    SELECT row_id, position, is_word_start AND position <= ${MAX_RANKED_MATCHES} AS is_preferred
    FROM (${matches})
    ORDER BY is_preferred DESC, position LIMIT ${range.limit} OFFSET ${range.offset}`;

  return reader
    .select(PERSON_SUMMARY_COLUMNS)
    .from(people)
    .innerJoin(sql`(${page}) AS page`, sql`people.rowid = page.row_id`)
    .orderBy(sql`page.is_preferred DESC, page.position`);
}

export interface LetterPage {
  people: ListedPerson[];
  /** Also true if the page ends exactly at that end of the list. */
  hasEarlierPeople: boolean;
  hasLaterPeople: boolean;
}

/**
 * Lists people in order, with `offset` counted from the start of `letter`. A negative `offset`
 * reaches the people before it. SQLite seeks to the letter, so the cost does not grow with the table.
 */
export async function listPeopleFromLetter(
  reader: Reader,
  filter: PeopleFilter,
  letter: string,
  { offset, limit }: PageRange,
): Promise<LetterPage> {
  const sortKey = getLetterSortKey(letter);
  const endOffset = offset + limit;
  const isEarlier = and(lt(people.sort_key, sortKey), matchesFilter(filter));
  const isLater = and(gte(people.sort_key, sortKey), matchesFilter(filter));
  const earlierRange = { offset: Math.max(-endOffset, 0), limit: Math.min(-offset, limit) };
  const laterRange = { offset: Math.max(offset, 0), limit: Math.min(endOffset, limit) };

  const earlier = offset < 0 ? await selectPeople(reader, isEarlier, earlierRange, desc) : [];
  const later = endOffset > 0 ? await selectPeople(reader, isLater, laterRange) : [];
  return {
    people: [...earlier.reverse(), ...later],
    hasEarlierPeople: earlier.length >= earlierRange.limit,
    hasLaterPeople: later.length >= laterRange.limit,
  };
}

export function countPeople(reader: Reader, filter: PeopleFilter): Promise<number> {
  return countRows(reader, people, matchesFilter(filter));
}

export interface DuplicateCriteria {
  field: ContactMethodField;
  value: string;
  /** The person being edited. */
  excludedId?: string;
}

/** Finds someone with the same phone number or e-mail address, however it is written. */
export async function findDuplicatePerson(
  reader: Reader,
  { field, value, excludedId }: DuplicateCriteria,
): Promise<ListedPerson | null> {
  const condition = and(
    sql`instr(${people.search_text}, ${getContactMethodTerm(field, value)}) > 0`,
    IS_LISTED,
    excludedId ? ne(people.id, excludedId) : undefined,
  );
  const matches = await selectPeople(reader, condition, { offset: 0, limit: 1 });
  return matches.at(0) ?? null;
}

/** Creates a person if `loaded` is null. Returns the person's id. */
export async function savePerson(
  writer: RecordWriter,
  loaded: Person | null,
  fields: RecordChanges<'people'>,
): Promise<string> {
  if (loaded) {
    await writer.updateRecord('people', loaded, fields);
    return loaded.id;
  }
  return writer.insertRecord('people', {
    first_name: '',
    last_name: '',
    roles: [],
    phones: [],
    emails: [],
    postcode_districts: [],
    marketing_consent: 'not_asked',
    owner_id: writer.memberId,
    ...fields,
  });
}
