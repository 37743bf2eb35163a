import type { TableName } from './records';
import type { ChangePayload, Operation } from './sync';

export interface NamedChange {
  table: TableName;
  recordId: string;
  op: Operation;
  payload: ChangePayload;
  /** The record as the device now stores it, or null if it has none. */
  current: ChangePayload | null;
  /** The person, address or title by which the user knows the record. Blank if there is none. */
  recordName: string;
  /** The names of the records that the changed fields refer to, by id. */
  referenceNames: Record<string, string>;
}

/** The queued or failed changes of one action of the user's. */
export interface ChangeGroup {
  id: string;
  createdAt: string;
  /** The code of the change that failed the group, or null while the group is queued. */
  errorCode: string | null;
  /** The author of the stored copy of the record that failed the group. */
  keptAuthorId: string | null;
  changes: NamedChange[];
}
