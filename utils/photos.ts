import { t } from '@/locales';

import { getErrorCodeMessage } from './errorMessages';

/** Without `photoId`, the viewer opens on the cover. */
export function getPhotoViewerPath(propertyId: string, photoId = ''): string {
  return `/photo-viewer?propertyId=${propertyId}&photoId=${photoId}`;
}

/** `errorCode` is the server's, or one of the two that the device sets. */
export function getUploadErrorMessage(errorCode: string): string {
  return errorCode === 'property_rejected' || errorCode === 'file_missing'
    ? t(`photos.failed.${errorCode}`)
    : getErrorCodeMessage(errorCode);
}
