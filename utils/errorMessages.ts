import { t } from '@/locales';
import errors from '@/locales/en/errors.json';

const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left/i;

function isKnownCode(code: string): code is keyof typeof errors.codes {
  return Object.hasOwn(errors.codes, code);
}

/** drizzle wraps SQLite's error as the `cause` of its own. */
function isStorageFull(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  return error.cause ? isStorageFull(error.cause) : STORAGE_FULL_PATTERN.test(error.message);
}

export function getErrorCodeMessage(code: string): string {
  return isKnownCode(code) ? t(`errors.codes.${code}`) : t('errors.unknown');
}

/** Returns the user's words for any error. */
export function getErrorMessage(error: unknown): string {
  if (isStorageFull(error)) {
    return t('errors.storageFull');
  }
  return error instanceof Error && 'code' in error
    ? getErrorCodeMessage(String(error.code))
    : t('errors.unknown');
}
