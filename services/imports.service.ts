import isNil from 'lodash/isNil';

import type { ImportDraft, ImportReport, ImportSummary, UndoResult } from '@/types/imports';

import { hasErrorCode } from './api/ApiError';
import type { ApiClient } from './api/client';
import type { AgencySession } from './session/types';
import { sendQueuedChanges } from './sync/sendQueuedChanges';

/** Covers a 20 MB upload on a weak signal, followed by 100,000 rows. */
const IMPORT_TIMEOUT_MS = 10 * 60_000;

export class MissingFileError extends Error {
  override readonly name = 'MissingFileError';
}

interface ImportAttempt {
  importId: string;
  onUploadProgress: (fraction: number) => void;
}

async function buildImportForm(
  { dependencies }: AgencySession,
  { file, options }: ImportDraft,
): Promise<FormData> {
  const filePart = await dependencies.fileTransfer.findUploadPart(file);
  if (!filePart) {
    throw new MissingFileError(`The picked file at uri=${file.uri} no longer exists`);
  }
  const form = new FormData();
  const fields = { ...options, mapping: JSON.stringify(options.mapping) };
  for (const [name, value] of Object.entries(fields)) {
    if (!isNil(value)) {
      form.append(name, String(value));
    }
  }
  form.append('file', filePart);
  return form;
}

export async function previewImport(
  session: AgencySession,
  draft: ImportDraft,
  signal: AbortSignal,
): Promise<ImportReport> {
  const form = await buildImportForm(session, draft);
  const { data: report } = await session.api.post<ImportReport>(`/imports/${draft.table}`, form, {
    params: { dry_run: true },
    timeout: IMPORT_TIMEOUT_MS,
    signal,
  });
  return report;
}

export async function runImport(
  session: AgencySession,
  draft: ImportDraft,
  { importId, onUploadProgress }: ImportAttempt,
): Promise<ImportReport> {
  // The server detects duplicates only among the records that it has.
  await sendQueuedChanges(session.syncEngine);
  const form = await buildImportForm(session, draft);
  form.append('import_id', importId);
  const { data: report } = await session.api.post<ImportReport>(`/imports/${draft.table}`, form, {
    timeout: IMPORT_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onUploadProgress(progress),
  });
  void session.syncEngine.requestSync();
  return report;
}

/** Resolves to null until the server has read the import's file. */
export async function fetchImport(api: ApiClient, importId: string): Promise<ImportSummary | null> {
  try {
    return (await api.get<ImportSummary>(`/imports/${importId}`)).data;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      return null;
    }
    throw error;
  }
}

export async function fetchRecentImports(api: ApiClient): Promise<ImportSummary[]> {
  return (await api.get<ImportSummary[]>('/imports')).data;
}

export async function undoImport(session: AgencySession, importId: string): Promise<UndoResult> {
  // A queued edit or link exempts its record from the undo.
  await sendQueuedChanges(session.syncEngine);
  const { data: result } = await session.api.post<UndoResult>(
    `/imports/${importId}/undo`,
    undefined,
    { timeout: IMPORT_TIMEOUT_MS },
  );
  void session.syncEngine.requestSync();
  return result;
}
