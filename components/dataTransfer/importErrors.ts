import { MAX_IMPORT_BYTES } from '@/constants/limits';
import { t } from '@/locales';
import { hasErrorCode } from '@/services/api/ApiError';
import { MissingFileError } from '@/services/imports.service';
import { getErrorMessage } from '@/utils/errorMessages';
import { formatFileSize } from '@/utils/fileSizes';

const FILE_REFUSAL_CODES = [
  'import_file_empty',
  'import_file_unreadable',
  'import_too_many_columns',
  'import_too_many_rows',
];

/** Returns why the picked file cannot be used, or null if a retry can succeed. */
export function getFileErrorMessage(error: unknown): string | null {
  if (error instanceof MissingFileError) {
    return t('dataTransfer.import.fileMissing');
  }
  if (hasErrorCode(error, 'request_too_large')) {
    return t('dataTransfer.import.contentTooLarge', { limit: formatFileSize(MAX_IMPORT_BYTES) });
  }
  return FILE_REFUSAL_CODES.some((code) => hasErrorCode(error, code))
    ? getErrorMessage(error)
    : null;
}

export function getImportErrorMessage(error: unknown): string {
  return (
    getFileErrorMessage(error) ??
    t('dataTransfer.review.importFailed', { reason: getErrorMessage(error) })
  );
}
