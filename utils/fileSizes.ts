import ceil from 'lodash/ceil';

import { t } from '@/locales';

import { formatCount } from './money';

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * BYTES_PER_KILOBYTE;

/** "48 KB" or "20.1 MB". It rounds up, so a size above a limit never reads as equal to it. */
export function formatFileSize(byteCount: number): string {
  if (byteCount < BYTES_PER_MEGABYTE) {
    const size = formatCount(Math.ceil(byteCount / BYTES_PER_KILOBYTE));
    return t('dataTransfer.kilobytes', { size });
  }
  return t('dataTransfer.megabytes', { size: ceil(byteCount / BYTES_PER_MEGABYTE, 1) });
}
