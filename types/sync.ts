import type { ApiSchemas, RemoteRecord, RemoteTables, TableName } from './records';

export type Change = ApiSchemas['Change'];
export type ChangeResult = Omit<ApiSchemas['ChangeResult'], 'record'> & {
  record: RemoteRecord | null;
};
export type ChangePayload = Record<string, unknown>;
export type Operation = ApiSchemas['Operation'];
export type SyncPage = Omit<ApiSchemas['SyncPage'], 'tables'> & { tables: RemoteTables };

export type RealtimeEvent =
  | { event: 'ready' }
  | { event: 'pong' }
  | { event: 'sync:required' }
  | { event: 'record:changed'; table: TableName; record: RemoteRecord };

export interface RealtimeOptions {
  apiUrl: string;
  token: string;
  onEvent: (event: RealtimeEvent) => void;
  /** Called when an open socket closes or stops answering. The connection then retries. */
  onDisconnect: () => void;
}

export interface RealtimeConnection {
  reconnect: () => void;
  close: () => void;
}
