import { sql } from 'drizzle-orm';

import { appointments, people, properties } from './database/schema';

/** The columns that `formatPersonName` reads. */
export const NAME_COLUMNS = {
  first_name: people.first_name,
  last_name: people.last_name,
  deleted: people.deleted,
};

/** The columns that `formatAddressLine` reads. */
export const ADDRESS_COLUMNS = {
  address_line: properties.address_line,
  deleted: properties.deleted,
};

export const FIRST_PERSON_ID = sql`json_extract(${appointments.person_ids}, '$[0]')`;
