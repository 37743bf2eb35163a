import { and, count, eq, gte, inArray, lt, type SQL } from 'drizzle-orm';
import mapValues from 'lodash/mapValues';
import sum from 'lodash/sum';

import { OPEN_STAGES } from '@/constants/records';
import type { AppointmentType } from '@/types/records';
import { addDays, getStartOfWeek } from '@/utils/dates';

import { isActive } from './database/conditions';
import type { Reader } from './database/database';
import { appointments, deals, tasks } from './database/schema';
import { isOverdue } from './tasks.service';

type Metric = 'viewings' | 'valuations' | 'openDeals' | 'overdueTasks';
type CountsByMemberId = Partial<Record<string, number>>;

export type BranchSummary = Record<Metric, CountsByMemberId>;
export type Workload = Record<Metric, number>;

async function countByAssignee(
  reader: Reader,
  table: typeof appointments | typeof deals | typeof tasks,
  ...conditions: (SQL | undefined)[]
): Promise<CountsByMemberId> {
  const rows = await reader
    .select({ memberId: table.assignee_id, rowCount: count() })
    .from(table)
    .where(and(isActive(table), ...conditions))
    .groupBy(table.assignee_id);
  return Object.fromEntries(rows.map((row) => [row.memberId, row.rowCount]));
}

/** `today` is a local midnight. Cancelled appointments and no-shows are not counted. */
export async function readBranchSummary(reader: Reader, today: Date): Promise<BranchSummary> {
  const weekStart = getStartOfWeek(today);
  const countAppointments = (type: AppointmentType): Promise<CountsByMemberId> =>
    countByAssignee(
      reader,
      appointments,
      gte(appointments.starts_at, weekStart.toISOString()),
      lt(appointments.starts_at, addDays(weekStart, 7).toISOString()),
      eq(appointments.type, type),
      inArray(appointments.status, ['booked', 'attended']),
    );

  return {
    viewings: await countAppointments('viewing'),
    valuations: await countAppointments('valuation'),
    openDeals: await countByAssignee(reader, deals, inArray(deals.stage, OPEN_STAGES)),
    overdueTasks: await countByAssignee(reader, tasks, isOverdue(today)),
  };
}

export function getMemberWorkload(summary: BranchSummary, memberId: string): Workload {
  return mapValues(summary, (counts) => counts[memberId] ?? 0);
}

export function getBranchWorkload(summary: BranchSummary): Workload {
  return mapValues(summary, (counts) => sum(Object.values(counts)));
}
