import {
  and,
  desc,
  eq,
  gte,
  inArray,
  isNotNull,
  isNull,
  lt,
  or,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';

import type { RecordLink, Task } from '@/types/records';
import { addDays } from '@/utils/dates';
import { getTaskLink, type TaskTab } from '@/utils/tasks';

import { isActive, matchesSearch } from './database/conditions';
import type { LocalTableName, Reader } from './database/database';
import { countRows, type PageRange } from './database/queries';
import { appointmentPeople, appointments, deals, tasks } from './database/schema';
import type { RecordWriter } from './records/RecordWriter';
import { readLinkLabels, TASK_LINK_TABLES } from './taskLinks.service';

/** Every table that a list of `TaskSummary` reads. */
export const TASK_SUMMARY_TABLES: LocalTableName[] = ['tasks', ...TASK_LINK_TABLES];

export type TaskSummary = Task & { link_label: string | null };

export interface TaskScope {
  /** Null for the whole branch. */
  assigneeId: string | null;
  /** The start of the local day. */
  today: Date;
}

export type TaskCounts = Record<TaskTab | 'doneToday', number>;

export type TaskValues = Pick<Task, 'title' | 'due_at' | 'assignee_id'> & {
  link: RecordLink | null;
};

const DUE_ORDER = sql`${tasks.due_at} NULLS LAST`;
const OPEN_FIRST_ORDER = sql`${tasks.done_at} DESC NULLS FIRST, ${DUE_ORDER}`;

function matchesAssignee(assigneeId: string | null): SQL | undefined {
  return assigneeId === null ? undefined : eq(tasks.assignee_id, assigneeId);
}

/** `today` is the start of the local day. */
export function isOverdue(today: Date): SQL | undefined {
  return and(isNull(tasks.done_at), lt(tasks.due_at, today.toISOString()));
}

function buildTabConditions(today: Date): Record<TaskTab, SQL | undefined> {
  const todayStart = today.toISOString();
  const tomorrowStart = addDays(today, 1).toISOString();
  const isOpen = isNull(tasks.done_at);
  return {
    today: and(isOpen, gte(tasks.due_at, todayStart), lt(tasks.due_at, tomorrowStart)),
    overdue: isOverdue(today),
    upcoming: and(isOpen, or(gte(tasks.due_at, tomorrowStart), isNull(tasks.due_at))),
    done: isNotNull(tasks.done_at),
  };
}

async function readTaskPage(
  reader: Reader,
  condition: SQL | undefined,
  order: SQL,
  range: PageRange,
): Promise<TaskSummary[]> {
  const rows = await reader
    .select()
    .from(tasks)
    .where(and(isActive(tasks), condition))
    .orderBy(order)
    .limit(range.limit)
    .offset(range.offset);
  const links = rows.map(getTaskLink).filter((link) => link !== null);
  const getLinkLabel = await readLinkLabels(reader, links);

  return rows.map((task) => {
    const link = getTaskLink(task);
    return { ...task, link_label: link && getLinkLabel(link) };
  });
}

export function listTasks(
  reader: Reader,
  { tab, assigneeId, today }: TaskScope & { tab: TaskTab },
  range: PageRange,
): Promise<TaskSummary[]> {
  const condition = and(buildTabConditions(today)[tab], matchesAssignee(assigneeId));
  return readTaskPage(reader, condition, tab === 'done' ? desc(tasks.done_at) : DUE_ORDER, range);
}

/** Matches the titles of the whole branch's tasks. Open tasks come first. */
export function searchTasks(
  reader: Reader,
  searchText: string,
  range: PageRange,
): Promise<TaskSummary[]> {
  const condition = matchesSearch(tasks.search_text, searchText);
  return readTaskPage(reader, condition, OPEN_FIRST_ORDER, range);
}

function buildRelatedIdQueries(reader: Reader, { type, id }: RecordLink): SQLWrapper[] {
  switch (type) {
    case 'person':
      return [
        reader.select({ id: deals.id }).from(deals).where(eq(deals.applicant_id, id)),
        reader
          .select({ id: appointmentPeople.appointment_id })
          .from(appointmentPeople)
          .where(eq(appointmentPeople.person_id, id)),
      ];
    case 'property':
      return [deals, appointments].map((table) =>
        reader.select({ id: table.id }).from(table).where(eq(table.property_id, id)),
      );
    default:
      return [];
  }
}

/** The tasks of a person or property include those of its deals and appointments. */
export function listLinkedTasks(
  reader: Reader,
  link: RecordLink,
  range: PageRange,
): Promise<TaskSummary[]> {
  const condition = or(
    eq(tasks.link_id, link.id),
    ...buildRelatedIdQueries(reader, link).map((idQuery) => inArray(tasks.link_id, idQuery)),
  );
  return readTaskPage(reader, condition, OPEN_FIRST_ORDER, range);
}

function countMatches(condition: SQL | undefined): SQL<number> {
  return sql<number>`count(*) FILTER (WHERE ${condition})`;
}

export async function countTasks(
  reader: Reader,
  { assigneeId, today }: TaskScope,
): Promise<TaskCounts> {
  const conditions = buildTabConditions(today);
  const [counts] = await reader
    .select({
      today: countMatches(conditions.today),
      overdue: countMatches(conditions.overdue),
      upcoming: countMatches(conditions.upcoming),
      done: countMatches(conditions.done),
      doneToday: countMatches(gte(tasks.done_at, today.toISOString())),
    })
    .from(tasks)
    .where(and(isActive(tasks), matchesAssignee(assigneeId)));
  return counts;
}

export function countOverdueTasks(
  reader: Reader,
  assigneeId: string,
  today: Date,
): Promise<number> {
  return countRows(
    reader,
    tasks,
    and(isActive(tasks), isOverdue(today), matchesAssignee(assigneeId)),
  );
}

/** Creates a task if `loaded` is null. */
export async function saveTask(
  writer: RecordWriter,
  loaded: Task | null,
  { link, ...values }: TaskValues,
): Promise<void> {
  const fields = { ...values, link_type: link?.type ?? null, link_id: link?.id ?? null };
  if (loaded) {
    await writer.updateRecord('tasks', loaded, fields);
  } else {
    await writer.insertRecord('tasks', { ...fields, done: false });
  }
}

export function setTaskDone(writer: RecordWriter, task: Task, isDone: boolean): Promise<void> {
  return writer.updateRecord('tasks', task, { done: isDone });
}
