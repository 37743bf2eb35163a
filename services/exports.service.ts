import type { SharedDownload } from '@/types/device/fileTransfer';
import type { TableName } from '@/types/records';
import { formatDate } from '@/utils/dates';

import type { AgencySession } from './session/types';
import { sendQueuedChanges } from './sync/sendQueuedChanges';

const MIME_TYPES = { csv: 'text/csv', html: 'text/html', zip: 'application/zip' };

export interface ExportTarget {
  path: string;
  name: string;
  extension: keyof typeof MIME_TYPES;
}

export const ARCHIVE_TARGET: ExportTarget = {
  path: '/exports/archive.zip',
  name: 'archive',
  extension: 'zip',
};

export function getTableTarget(table: TableName): ExportTarget {
  return { path: `/exports/${table}.csv`, name: table, extension: 'csv' };
}

export function getPersonTarget(personId: string): ExportTarget {
  return { path: `/people/${personId}/export`, name: 'personal-data', extension: 'html' };
}

export async function shareExport(
  { dependencies, syncEngine, token }: AgencySession,
  { path, name, extension }: ExportTarget,
  options: Pick<SharedDownload, 'signal' | 'onProgress'>,
): Promise<void> {
  await sendQueuedChanges(syncEngine);
  if (options.signal.aborted) {
    return;
  }
  await dependencies.fileTransfer.shareDownload({
    url: `${dependencies.apiUrl}${path}`,
    headers: { Authorization: `Bearer ${token}` },
    fileName: `fanlight-${name}-${formatDate(new Date(), 'YYYY-MM-DD')}.${extension}`,
    mimeType: MIME_TYPES[extension],
    ...options,
  });
}
