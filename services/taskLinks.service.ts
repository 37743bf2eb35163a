import { and, eq, gte, sql } from 'drizzle-orm';

import { LINK_TABLES } from '@/constants/records';
import { t } from '@/locales';
import type { Appointment, LinkType, RecordLink } from '@/types/records';
import { formatDate } from '@/utils/dates';
import { formatApplicantName, formatDealAddress } from '@/utils/dealLabels';
import { formatAddressLine, formatPersonName, joinDetails } from '@/utils/labels';

import { selectAppointmentSummaries } from './appointmentSummaries.service';
import { isActive, isOneOf, matchesSearch } from './database/conditions';
import type { LocalTableName, Reader } from './database/database';
import type { PageRange } from './database/queries';
import { appointments, deals, people, properties } from './database/schema';
import { searchDeals } from './deals.service';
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
  person: NAME_COLUMNS,
};

const JOINED_SEARCH_TEXT = sql`coalesce(${properties.search_text}, '') || ' ' || coalesce(${people.search_text}, '')`;

function formatAppointmentLabel(appointment: Pick<Appointment, 'type' | 'starts_at'>): string {
  const typeLabel = t(`records.appointmentType.${appointment.type}`);
  return `${typeLabel}, ${formatDate(appointment.starts_at, 'D MMM HH:mm')}`;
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
      .leftJoin(people, eq(people.id, FIRST_PERSON_ID))
      .where(isOneOf(appointments.id, ids));
    return rows.map((row) => {
      const name = joinDetails(
        row.person && formatPersonName(row.person),
        formatAppointmentLabel(row),
      );
      return { id: row.id, label: row.deleted ? t('common.deletedName', { name }) : name };
    });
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
  const rows = await selectAppointmentSummaries(reader)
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

  return rows.map(({ property, person, ...appointment }) => ({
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
  const rows = await searchDeals(reader, searchText, range);

  return rows.map(({ id, stage, property, applicant }) => ({
    id,
    label: formatDealAddress(property),
    description: joinDetails(formatApplicantName(applicant), t(`records.stage.${stage}`)),
  }));
}

/** Lists the deals, or the appointments from `filter.today` onwards. */
export function listLinkCandidates(
  reader: Reader,
  filter: LinkCandidateFilter,
  range: PageRange,
): Promise<LinkCandidate[]> {
  return filter.type === 'deal'
    ? listDealCandidates(reader, filter, range)
    : listAppointmentCandidates(reader, filter, range);
}
