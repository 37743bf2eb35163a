import { sql } from 'drizzle-orm';

import { MAX_SHORT_TEXT_LENGTH } from '@/constants/limits';
import { DEAL_STAGES, PROPERTY_KINDS, PROPERTY_STATUSES } from '@/constants/records';
import type { LocalChange, RecordWriter } from '@/services/records/RecordWriter';
import type { InsertableTable } from '@/services/records/types';
import type { TableName } from '@/types/records';
import type { ChangePayload } from '@/types/sync';

import type { Random } from './random';
import type { LoggedChange } from './SimulationLog';

interface EditContext {
  writer: RecordWriter;
  random: Random;
  deviceName: string;
  marker: string;
}

type DrawId = (table: TableName) => Promise<string>;

/** Edits append their marker to this field, so an overwritten edit leaves a marker missing. */
export const MARKED_FIELDS = {
  people: 'notes',
  properties: 'notes',
  appointments: 'notes',
  deals: 'fall_through_reason',
  tasks: 'title',
  activities: 'body',
  viewing_feedback: 'private_note',
  offers: 'conditions',
} satisfies Record<InsertableTable, string>;

export const INSERTABLE_TABLES = Object.keys(MARKED_FIELDS) as InsertableTable[];

/** Edits choose among this many of a table's newest records, so that devices often collide. */
const RECENT_RECORD_COUNT = 500;

const FIELD_BUILDERS: Record<InsertableTable, (drawId: DrawId) => Promise<ChangePayload>> = {
  people: async (drawId) => ({
    first_name: 'Siân',
    last_name: 'O’Dowd',
    roles: ['applicant'],
    phones: ['07700 900123'],
    emails: [],
    postcode_districts: [],
    marketing_consent: 'not_asked',
    owner_id: await drawId('members'),
  }),
  properties: async (drawId) => ({
    address_line: '9 Prior Lane',
    town: 'Bath',
    postcode: 'BA2 8QG',
    kind: 'sale',
    price: 30_000_000,
    bedrooms: 3,
    status: 'available',
    owner_person_id: await drawId('people'),
  }),
  appointments: async (drawId) => ({
    type: 'viewing',
    status: 'booked',
    starts_at: '2027-06-15T09:00:00.000Z',
    ends_at: '2027-06-15T09:30:00.000Z',
    person_ids: [await drawId('people')],
    assignee_id: await drawId('members'),
  }),
  deals: async (drawId) => ({
    property_id: await drawId('properties'),
    applicant_id: await drawId('people'),
    assignee_id: await drawId('members'),
    stage: 'enquiry',
    value: 29_000_000,
  }),
  tasks: async (drawId) => ({ done: false, assignee_id: await drawId('members') }),
  activities: async (drawId) => ({ type: 'note', person_id: await drawId('people') }),
  viewing_feedback: async (drawId) => ({
    appointment_id: await drawId('appointments'),
    interest: 'keen',
  }),
  offers: async (drawId) => ({
    deal_id: await drawId('deals'),
    amount: 28_000_000,
    status: 'pending',
  }),
};

export async function buildInsertPayload(table: InsertableTable, marker: string, drawId: DrawId) {
  return { ...(await FIELD_BUILDERS[table](drawId)), [MARKED_FIELDS[table]]: marker };
}

/** Raw SQL keeps the simulation's own reads cheap beside the work that it tests. */
async function drawRecord({ writer, random }: EditContext, table: TableName, column = 'id') {
  const offset = random.drawInteger(RECENT_RECORD_COUNT);
  const [[id, updatedAt, value]] = await writer.transaction.values<
    [string, number | null, unknown]
  >(sql`
    ${sql.raw(`SELECT id, updated_at, ${column} FROM ${table}`)}
    WHERE rowid >= (SELECT max(rowid) - ${offset} % max(rowid) FROM ${sql.raw(table)})
    ORDER BY rowid LIMIT 1`);
  const baseUpdatedAt = updatedAt === null ? null : new Date(updatedAt).toISOString();
  return { target: { table, record_id: id, base_updated_at: baseUpdatedAt }, value };
}

async function drawInsert(context: EditContext): Promise<LocalChange> {
  const table = context.random.drawItem(INSERTABLE_TABLES);
  const drawId: DrawId = async (targetTable) =>
    (await drawRecord(context, targetTable)).target.record_id;
  const payload = await buildInsertPayload(table, context.marker, drawId);
  return { table, op: 'insert', record_id: crypto.randomUUID(), payload, base_updated_at: null };
}

async function drawTextEdit(context: EditContext): Promise<LocalChange> {
  const table = context.random.drawItem(INSERTABLE_TABLES);
  const { target, value } = await drawRecord(context, table, MARKED_FIELDS[table]);
  const text = `${value} ${context.marker}`;
  return text.length > MAX_SHORT_TEXT_LENGTH
    ? drawInsert(context)
    : { ...target, op: 'update', payload: { [MARKED_FIELDS[table]]: text } };
}

async function drawDeleteOrRestore(context: EditContext): Promise<LocalChange> {
  const table = context.random.drawItem([...INSERTABLE_TABLES, 'photos'] as const);
  const { target, value: isDeleted } = await drawRecord(context, table, 'deleted');
  return { ...target, op: isDeleted ? 'update' : 'delete', payload: { deleted: !isDeleted } };
}

async function drawStageMove(context: EditContext): Promise<LocalChange> {
  const { target, value } = await drawRecord(context, 'deals', 'stage');
  const stage = context.random.drawItem(DEAL_STAGES.filter((other) => other !== value));
  return { ...target, op: 'update', payload: { stage } };
}

/** The server rejects some of these, such as a colleague's profile or a forbidden status. */
async function drawFieldEdit(context: EditContext): Promise<LocalChange> {
  const { drawBoolean, drawInteger, drawItem } = context.random;
  const [table, payload] = drawItem<[TableName, ChangePayload]>([
    ['members', { notify_assignments: drawBoolean(0.5) }],
    ['people', { phones: [`07700 900${100 + drawInteger(900)}`] }],
    ['properties', { price: drawInteger(1_000_000_000) }],
    ['properties', { status: drawItem(PROPERTY_STATUSES), kind: drawItem(PROPERTY_KINDS) }],
    ['photos', { position: drawInteger(1_000) }],
    ['appointments', { status: drawItem(['booked', 'attended', 'cancelled', 'no_show']) }],
    ['tasks', { done: drawBoolean(0.5) }],
    ['offers', { status: drawItem(['pending', 'accepted', 'rejected', 'withdrawn']) }],
  ]);
  return { ...(await drawRecord(context, table)).target, op: 'update', payload };
}

/** The changes of one entry form one group. A repeated entry is drawn more often. */
const EDITS = [
  [drawInsert],
  [drawInsert],
  [drawTextEdit],
  [drawTextEdit],
  [drawFieldEdit],
  [drawFieldEdit],
  [drawDeleteOrRestore],
  [drawStageMove],
  [drawTextEdit, drawFieldEdit],
  [drawInsert, drawTextEdit],
];

export async function writeRandomEdit(context: EditContext): Promise<LoggedChange[]> {
  const { writer, random, deviceName, marker } = context;
  const loggedChanges: LoggedChange[] = [];
  for (const drawChange of random.drawItem(EDITS)) {
    const change = await drawChange(context);
    await writer.applyChange(change);
    const [[id]] = await writer.transaction.values<[string]>(
      sql`SELECT id FROM pending_changes ORDER BY sequence DESC LIMIT 1`,
    );
    loggedChanges.push({ ...change, id, deviceName, marker });
  }
  return loggedChanges;
}
