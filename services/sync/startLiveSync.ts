import groupBy from 'lodash/groupBy';
import map from 'lodash/map';
import mapValues from 'lodash/mapValues';

import type { Unsubscribe } from '@/types/device/system';
import type { RemoteRecord, TableName } from '@/types/records';
import type { RealtimeEvent } from '@/types/sync';

import { applyRemoteRecords } from './applyRemoteRecords';
import type { SyncContext } from './context';
import type { SyncEngine } from './SyncEngine';

interface ChangedRecord {
  table: TableName;
  record: RemoteRecord;
}

/** Opens the socket, and syncs after each edit, on reconnection and on foreground. */
export function startLiveSync(context: SyncContext, engine: SyncEngine): Unsubscribe {
  const { apiUrl, connectRealtime, systemEvents } = context.dependencies;
  const requestSync = (): void => void engine.requestSync();
  // A new socket can lead to a restored or upgraded server, which only a sync detects.
  let isServerVerified = true;
  // A socket delivers versions in order, so a later event replaces an earlier one of its record.
  const bufferedRecords = new Map<string, ChangedRecord>();

  function handleEvent(message: RealtimeEvent): void {
    if (message.event === 'ready') {
      isServerVerified = false;
      requestSync();
    } else if (message.event === 'sync:required') {
      requestSync();
    } else if (message.event === 'record:changed') {
      handleChangedRecord(message.table, message.record);
    }
  }

  /** Events never move the cursor, so a pull brings any record that is not stored here. */
  function handleChangedRecord(table: TableName, record: RemoteRecord): void {
    const isErasure = 'erased_at' in record && record.erased_at !== null;
    if (!isServerVerified || isErasure) {
      requestSync();
      return;
    }
    const isStoreScheduled = bufferedRecords.size > 0;
    bufferedRecords.set(`${table}/${record.id}`, { table, record });
    if (!isStoreScheduled) {
      storeBufferedRecords(context, bufferedRecords).catch(() => {
        bufferedRecords.clear();
        requestSync();
      });
    }
  }

  const connection = connectRealtime({
    apiUrl,
    token: context.token,
    onEvent: handleEvent,
    onDisconnect: requestSync,
  });

  function handleForeground(): void {
    connection.reconnect();
    requestSync();
  }

  /** The system's report can be wrong either way, so the result of a request has the last word. */
  function handleConnectivity(isConnected: boolean): void {
    if (!isConnected) {
      engine.status.setState({ isOffline: true });
    } else if (engine.status.getState().isOffline) {
      connection.reconnect();
    }
    requestSync();
  }

  const cleanups = [
    connection.close,
    systemEvents.subscribeToForeground(handleForeground),
    systemEvents.subscribeToConnectivity(handleConnectivity),
    context.events.changesQueued.subscribe(requestSync),
    context.events.syncCompleted.subscribe(() => (isServerVerified = true)),
  ];
  const stopLiveSync = (): void => cleanups.splice(0).forEach((cleanUp) => cleanUp());
  context.signal.addEventListener('abort', stopLiveSync);

  requestSync();
  return stopLiveSync;
}

/** Each commit runs the mounted queries again, so a burst of events shares one transaction. */
async function storeBufferedRecords(
  context: SyncContext,
  bufferedRecords: Map<string, ChangedRecord>,
): Promise<void> {
  const colleagueChanges = await context.database.runTransaction((transaction) => {
    const changesByTable = groupBy([...bufferedRecords.values()], 'table');
    bufferedRecords.clear();
    const tables = mapValues(changesByTable, (changes) => map(changes, 'record'));
    return applyRemoteRecords(transaction, tables, { reportChangesFor: context.memberId });
  });
  if (colleagueChanges.length > 0) {
    context.events.colleagueChanges.emit(colleagueChanges);
  }
}
