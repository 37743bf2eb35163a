import { and, desc, eq, gte, inArray, sql } from 'drizzle-orm';

import { LINK_TABLES, OPEN_STAGES } from '@/constants/records';
import { t } from '@/locales';
import type { Appointment, LinkType, RecordLink } from '@/types/records';
import { formatDate } from '@/utils/dates';
import { formatAddressLine, formatPersonName, joinDetails } from '@/utils/labels';

import { isActive, isOneOf, matchesSearch } from './database/conditions';
import type { LocalTableName, Reader } from './database/database';
import type { PageRange } from './database/queries';
import { appointments, deals, people, properties } from './database/schema';
import { ADDRESS_COLUMNS, FIRST_PERSON_ID, NAME_COLUMNS } from './labelColumns';

export const TASK_LINK_TABLES: LocalTableName[] = ['people', 'properties', 'appointments', 'deals'];

interface LinkLabel {
  id: string;
  label: string;
}

export interface LinkCandidate extends LinkLabel {
  description: string;
}

export interface LinkCandidateFilter {
  type: 'appointment' | 'deal';
  searchText: string;
  today: Date;
}

const APPOINTMENT_COLUMNS = {
  id: appointments.id,
  type: appointments.type,
  starts_at: appointments.starts_at,
  deleted: appointments.deleted,
};

const JOINED_SEARCH_TEXT = sql`coalesce(${properties.search_text}, '') || ' ' || coalesce(${people.search_text}, '')`;

function formatAppointmentLabel(
  appointment: Pick<Appointment, keyof typeof APPOINTMENT_COLUMNS>,
): string {
  const typeLabel = t(`records.appointmentType.${appointment.type}`);
  const name = `${typeLabel}, ${formatDate(appointment.starts_at, 'D MMM HH:mm')}`;
  return appointment.deleted ? t('common.deletedName', { name }) : name;
}

const LABEL_READERS: Record<LinkType, (reader: Reader, ids: string[]) => Promise<LinkLabel[]>> = {
  async person(reader, ids) {
    const rows = await reader
      .select({ id: people.id, ...NAME_COLUMNS })
      .from(people)
      .where(isOneOf(people.id, ids));
    return rows.map((row) => ({ id: row.id, label: formatPersonName(row) }));
  },

  async property(reader, ids) {
    const rows = await reader
      .select({ id: properties.id, ...ADDRESS_COLUMNS })
      .from(properties)
      .where(isOneOf(properties.id, ids));
    return rows.map((row) => ({ id: row.id, label: formatAddressLine(row) }));
  },

  async appointment(reader, ids) {
    const rows = await reader
      .select(APPOINTMENT_COLUMNS)
      .from(appointments)
      .where(isOneOf(appointments.id, ids));
    return rows.map((row) => ({ id: row.id, label: formatAppointmentLabel(row) }));
  },

  async deal(reader, ids) {
    const rows = await reader
      .select({ id: deals.id, address_line: properties.address_line, deleted: deals.deleted })
      .from(deals)
      .innerJoin(properties, eq(properties.id, deals.property_id))
      .where(isOneOf(deals.id, ids));
    return rows.map((row) => ({ id: row.id, label: formatAddressLine(row) }));
  },
};

/** Returns a lookup of labels. A record that is not on the device is labelled with its type. */
export async function readLinkLabels(
  reader: Reader,
  links: RecordLink[],
): Promise<(link: RecordLink) => string> {
  const linkTypes = [...new Set(links.map((link) => link.type))];
  const rowsByType = await Promise.all(
    linkTypes.map((type) => {
      const ids = links.filter((link) => link.type === type).map((link) => link.id);
      return LABEL_READERS[type](reader, ids);
    }),
  );
  const labelsById = new Map(rowsByType.flat().map(({ id, label }) => [id, label]));
  return (link) => labelsById.get(link.id) ?? t(`records.table.${LINK_TABLES[link.type]}`);
}

async function listAppointmentCandidates(
  reader: Reader,
  { searchText, today }: LinkCandidateFilter,
  range: PageRange,
): Promise<LinkCandidate[]> {
  const rows = await reader
    .select({ appointment: APPOINTMENT_COLUMNS, property: ADDRESS_COLUMNS, person: NAME_COLUMNS })
    .from(appointments)
    .leftJoin(properties, eq(properties.id, appointments.property_id))
    .leftJoin(people, eq(people.id, FIRST_PERSON_ID))
    .where(
      and(
        isActive(appointments),
        gte(appointments.starts_at, today.toISOString()),
        matchesSearch(JOINED_SEARCH_TEXT, searchText),
      ),
    )
    .orderBy(appointments.starts_at)
    .limit(range.limit)
    .offset(range.offset);

  return rows.map(({ appointment, property, person }) => ({
    id: appointment.id,
    label: formatAppointmentLabel(appointment),
    description: joinDetails(
      property && formatAddressLine(property),
      person && formatPersonName(person),
    ),
  }));
}

async function listDealCandidates(
  reader: Reader,
  { searchText }: LinkCandidateFilter,
  range: PageRange,
): Promise<LinkCandidate[]> {
  const rows = await reader
    .select({ id: deals.id, stage: deals.stage, property: ADDRESS_COLUMNS, person: NAME_COLUMNS })
    .from(deals)
    .innerJoin(properties, eq(properties.id, deals.property_id))
    .leftJoin(people, eq(people.id, deals.applicant_id))
    .where(
      and(
        isActive(deals),
        inArray(deals.stage, OPEN_STAGES),
        matchesSearch(JOINED_SEARCH_TEXT, searchText),
      ),
    )
    .orderBy(desc(deals.stage_entered_at))
    .limit(range.limit)
    .offset(range.offset);

  return rows.map(({ id, stage, property, person }) => ({
    id,
    label: formatAddressLine(property),
    description: joinDetails(person && formatPersonName(person), t(`records.stage.${stage}`)),
  }));
}

/** Lists the open deals, or the appointments from `filter.today` onwards. */
export function listLinkCandidates(
  reader: Reader,
  filter: LinkCandidateFilter,
  range: PageRange,
): Promise<LinkCandidate[]> {
  return filter.type === 'deal'
    ? listDealCandidates(reader, filter, range)
    : listAppointmentCandidates(reader, filter, range);
}
