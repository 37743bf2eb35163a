import { and, isNull } from 'drizzle-orm';

import type { Person } from '@/types/records';

import { isActive, matchesSearch } from './database/conditions';
import type { Reader } from './database/database';
import type { PageRange } from './database/queries';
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

export type PersonSummary = Pick<Person, keyof typeof PERSON_SUMMARY_COLUMNS>;

export interface PeopleFilter {
  searchText: string;
}

export function listPeople(
  reader: Reader,
  filter: PeopleFilter,
  range: PageRange,
): Promise<PersonSummary[]> {
  return reader
    .select(PERSON_SUMMARY_COLUMNS)
    .from(people)
    .where(
      and(
        isActive(people),
        isNull(people.erased_at),
        matchesSearch(people.search_text, filter.searchText),
      ),
    )
    .orderBy(people.sort_key)
    .limit(range.limit)
    .offset(range.offset);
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
