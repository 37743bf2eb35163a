import type { Reader } from '@/services/database/database';
import { getRecord } from '@/services/database/queries';
import { failedChanges, pendingChanges } from '@/services/database/schema';
import type { RecordWriter } from '@/services/records/RecordWriter';
import type { RecordChanges } from '@/services/records/types';
import type { TableName } from '@/types/records';
import type { Emitter } from '@/utils/emitter';

import { COLLEAGUE_ID } from './factories';
import type { InMemoryServer } from './server/InMemoryServer';

/** Returns a write that edits the device's current copy. */
export function buildUpdate<Table extends TableName>(
  table: Table,
  id: string,
  changes: RecordChanges<Table>,
) {
  return async (writer: RecordWriter) =>
    writer.updateRecord(table, await getRecord(writer.transaction, table, id), changes);
}

export function buildTaskInsert(title: string, fields: RecordChanges<'tasks'> = {}) {
  return (writer: RecordWriter) =>
    writer.insertRecord('tasks', { title, done: false, assignee_id: writer.memberId, ...fields });
}

/** Returns a write that makes `steps` one group. */
export function buildGroup(...steps: ((writer: RecordWriter) => Promise<unknown>)[]) {
  return async (writer: RecordWriter) => {
    for (const writeStep of steps) {
      await writeStep(writer);
    }
  };
}

export function editAsColleague(
  server: InMemoryServer,
  table: TableName,
  id: string,
  changes: object,
) {
  const record = server.store.listRecords(table).find((stored) => stored.id === id)!;
  return server.store.putRecord(table, { ...record, ...changes, updated_by_id: COLLEAGUE_ID });
}

export function listServerTitles(server: InMemoryServer): string[] {
  return server.store.listRecords('tasks').map((task) => task.title);
}

export function listBatchSizes(server: InMemoryServer): number[] {
  return server.requests
    .filter(({ route }) => route === 'POST /changes')
    .map(({ body }) => body.changes.length);
}

export function listQueuedChanges(reader: Reader) {
  return reader.select().from(pendingChanges).orderBy(pendingChanges.sequence);
}

export function listFailedChanges(reader: Reader) {
  return reader.select().from(failedChanges).orderBy(failedChanges.sequence);
}

/** The server handles the next request to `route`, and its response never arrives. */
export function dropNextResponse(server: InMemoryServer, route: string): void {
  server.interceptOnce(route, async (request, handleNormally) => {
    await handleNormally(request);
    return { status: null };
  });
}

/** Runs `work` after the server handles the next request to `route`, and before it responds. */
export function runBeforeNextResponse(
  server: InMemoryServer,
  route: string,
  work: () => unknown,
): void {
  server.interceptOnce(route, async (request, handleNormally) => {
    const response = await handleNormally(request);
    await work();
    return response;
  });
}

export function collectEvents<Event>(emitter: Emitter<Event>): Event[] {
  const events: Event[] = [];
  emitter.subscribe((event) => events.push(event));
  return events;
}

export function waitForEvent<Event>(subscribe: Emitter<Event>['subscribe']): Promise<Event> {
  return new Promise((resolve) => subscribe(resolve));
}
