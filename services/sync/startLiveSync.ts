import type { Unsubscribe } from '@/types/device/system';
import type { RemoteRecord, TableName } from '@/types/records';
import type { RealtimeEvent } from '@/types/sync';

import { applyRemoteRecords } from './applyRemoteRecords';
import type { SyncContext } from './context';
import type { SyncEngine } from './SyncEngine';

/** Opens the socket, and syncs after each edit, on reconnection and on foreground. */
export function startLiveSync(context: SyncContext, engine: SyncEngine): Unsubscribe {
  const { apiUrl, connectRealtime, systemEvents } = context.dependencies;
  const requestSync = (): void => void engine.requestSync();

  function handleEvent(message: RealtimeEvent): void {
    if (message.event === 'record:changed') {
      // Events never move the cursor, so a pull recovers a record that could not be stored.
      storeChangedRecord(context, message.table, message.record).catch(requestSync);
    } else if (message.event === 'ready' || message.event === 'sync:required') {
      requestSync();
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
  ];
  const stopLiveSync = (): void => cleanups.splice(0).forEach((cleanUp) => cleanUp());
  context.signal.addEventListener('abort', stopLiveSync);

  requestSync();
  return stopLiveSync;
}

async function storeChangedRecord(
  context: SyncContext,
  table: TableName,
  record: RemoteRecord,
): Promise<void> {
  const colleagueChanges = await context.database.runTransaction((transaction) =>
    applyRemoteRecords(transaction, { [table]: [record] }, { reportChangesFor: context.memberId }),
  );
  if (colleagueChanges.length > 0) {
    context.events.colleagueChanges.emit(colleagueChanges);
  }
}
