import type { PickedFile } from './device/fileTransfer';
import type { ApiSchemas } from './records';

export type ImportTable = ApiSchemas['ImportTable'];
export type ImportField = ApiSchemas['ImportField'];
export type ImportColumn = ApiSchemas['ImportColumn'];
export type ImportReport = ApiSchemas['ImportReport'];
export type ImportSummary = Required<ApiSchemas['ImportSummary']>;
export type PreviewRow = ApiSchemas['PreviewRow'];
export type UndoResult = ApiSchemas['UndoResult'];

export interface ImportOptions extends Omit<
  ApiSchemas['ImportForm'],
  'file' | 'import_id' | 'mapping'
> {
  /** The user's corrections to the guessed fields, by column index. */
  mapping: Partial<Record<number, ImportField>>;
}

export interface ImportDraft {
  table: ImportTable;
  file: PickedFile;
  options: ImportOptions;
}
