import type { LocalRecord, RecordFields, RecordMetadata, TableName } from '@/types/records';

export type InsertableTable = Exclude<TableName, 'members' | 'photos' | 'stage_changes'>;

/** Fields that the server computes. `predictions.ts` fills them in until its copy arrives. */
type DerivedFields<Table extends TableName> = Table extends 'deals'
  ? 'kind' | 'stage_entered_at'
  : | 'erased_at'
    | 'listed_at'
    | 'done_at'
    | 'decided_at'
    | 'decided_by_id'
    | 'from_price'
    | 'to_price';

export type WritableFields<Table extends TableName> = Omit<
  RecordFields<Table>,
  DerivedFields<Table>
>;

type NullableKeys<Fields> = {
  [Key in keyof Fields]: null extends Fields[Key] ? Key : never;
}[keyof Fields];

/** A nullable field may be omitted. */
export type NewRecordFields<Table extends TableName> = Omit<
  WritableFields<Table>,
  NullableKeys<WritableFields<Table>>
> &
  Partial<WritableFields<Table>>;

export type RecordChanges<Table extends TableName> = Partial<WritableFields<Table>> & {
  deleted?: boolean;
};

export type RecordVersion = Pick<RecordMetadata, 'id' | 'updated_at'>;

/** The record as the user saw it: at least its id and version. */
export type LoadedRecord<Table extends TableName> = RecordVersion & Partial<LocalRecord<Table>>;
