import compact from 'lodash/compact';
import keyBy from 'lodash/keyBy';

import { t } from '@/locales';
import type { ApiSchemas } from '@/types/records';
import { formatDayAndTime } from '@/utils/dates';
import { formatApplicantName, formatDealAddress } from '@/utils/dealLabels';
import { formatAddressLine, formatPersonName, joinDetails } from '@/utils/labels';
import { formatPriceOrRent } from '@/utils/money';
import { formatRolesAndPhone } from '@/utils/personLabels';
import { formatTaskTiming } from '@/utils/tasks';

import type { ApiClient } from './api/client';
import { selectAppointmentSummaries } from './appointmentSummaries.service';
import { isOneOf } from './database/conditions';
import type { Reader } from './database/database';
import { appointments, people, tasks } from './database/schema';
import { listDealsByIds } from './deals.service';

export type OpenWork = ApiSchemas['OpenWork'];
export type OpenRecords = ApiSchemas['OpenRecords'];

export interface OpenRecordLabel {
  id: string;
  title: string;
  subtitle: string;
}

type LabelReader = (reader: Reader, ids: string[], today: Date) => Promise<OpenRecordLabel[]>;

const LABEL_READERS: Record<keyof OpenWork, LabelReader> = {
  async appointments(reader, ids, today) {
    const rows = await selectAppointmentSummaries(reader).where(isOneOf(appointments.id, ids));
    return rows.map(({ id, type, starts_at: startsAt, property, person }) => ({
      id,
      title: formatDayAndTime(startsAt, today),
      subtitle: joinDetails(
        t(`records.appointmentType.${type}`),
        property && formatAddressLine(property),
        person && formatPersonName(person),
      ),
    }));
  },

  async deals(reader, ids) {
    const rows = await listDealsByIds(reader, ids);
    return rows.map(({ id, stage, value, kind, property, applicant }) => ({
      id,
      title: formatDealAddress(property),
      subtitle: joinDetails(
        t(`records.stage.${stage}`),
        formatPriceOrRent(value, kind),
        formatApplicantName(applicant),
      ),
    }));
  },

  async tasks(reader, ids, today) {
    const rows = await reader.select().from(tasks).where(isOneOf(tasks.id, ids));
    return rows.map((task) => ({
      id: task.id,
      title: task.title,
      subtitle: formatTaskTiming(task, today) ?? '',
    }));
  },

  async people(reader, ids) {
    const rows = await reader.select().from(people).where(isOneOf(people.id, ids));
    return rows.map((person) => ({
      id: person.id,
      title: formatPersonName(person),
      subtitle: formatRolesAndPhone(person),
    }));
  },
};

/** The server decides which records are open, with the rule that a removal then applies. */
export async function fetchOpenWork(api: ApiClient, memberId: string): Promise<OpenWork> {
  return (await api.get<OpenWork>(`/members/${memberId}/open-work`)).data;
}

/** Keeps the order of `ids`, and omits a record that has not reached the device. */
export async function readOpenRecordLabels(
  reader: Reader,
  table: keyof OpenWork,
  ids: string[],
  today: Date,
): Promise<OpenRecordLabel[]> {
  const labelsById = keyBy(await LABEL_READERS[table](reader, ids, today), 'id');
  return compact(ids.map((id) => labelsById[id]));
}
