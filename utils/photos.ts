import { t } from '@/locales';

import { getErrorCodeMessage } from './errorMessages';

const PERMANENT_ERROR_CODES = ['invalid_image', 'photo_too_large', 'file_missing'];

/** Without `photoId`, the viewer opens on the cover. */
export function getPhotoViewerPath(propertyId: string, photoId = ''): string {
  return `/photo-viewer?propertyId=${propertyId}&photoId=${photoId}`;
}

/** False if `errorCode` describes the file itself, so that a retry would fail again. */
export function isRetryableUploadError(errorCode: string): boolean {
  return !PERMANENT_ERROR_CODES.includes(errorCode);
}

/** `errorCode` is the server's, or one of the two that the device sets. */
export function getUploadErrorMessage(errorCode: string): string {
  return errorCode === 'property_rejected' || errorCode === 'file_missing'
    ? t(`photos.failed.${errorCode}`)
    : getErrorCodeMessage(errorCode);
}
