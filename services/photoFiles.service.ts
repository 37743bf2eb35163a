import compact from 'lodash/compact';

import type { PhotoSize, PhotoVariant } from '@/types/device/photos';

import { listPropertyPhotos } from './photos.service';
import type { SyncContext } from './sync/context';

/** The files that can show each size, best first. An upload file is deleted once it is sent. */
const USABLE_VARIANTS: Record<PhotoSize, PhotoVariant[]> = {
  thumbnail: ['thumbnail', 'full', 'upload'],
  full: ['full', 'upload'],
};

/** By URL. Two downloads of one photo would write to the same file. */
const activeDownloads = new Map<string, Promise<string>>();

function downloadPhoto(context: SyncContext, photoId: string, size: PhotoSize): Promise<string> {
  const { dependencies, token, signal } = context;
  const url = `${dependencies.apiUrl}/photos/${photoId}?size=${size}`;
  const download =
    activeDownloads.get(url) ??
    dependencies.photoDevice
      .downloadFile(photoId, size, { url, headers: { Authorization: `Bearer ${token}` }, signal })
      .finally(() => activeDownloads.delete(url));
  activeDownloads.set(url, download);
  return download;
}

/** Returns the URI of a local file. It downloads the photo only if the device has no copy. */
export async function loadPhotoUri(
  context: SyncContext,
  photoId: string,
  size: PhotoSize,
): Promise<string> {
  for (const variant of USABLE_VARIANTS[size]) {
    const fileUri = await context.dependencies.photoDevice.findFileUri(photoId, variant);
    if (fileUri) {
      return fileUri;
    }
  }
  return downloadPhoto(context, photoId, size);
}

/**
 * Returns the property's first `limit` photos as JPEG data URIs, cover first. Offline, a photo
 * falls back to its cached thumbnail, and is omitted if the device has no copy at all.
 */
export async function readPropertyPhotoDataUris(
  context: SyncContext,
  propertyId: string,
  limit: number,
): Promise<string[]> {
  const photos = await listPropertyPhotos(context.database.reader, propertyId);
  const fileUris = await Promise.all(
    photos
      .slice(0, limit)
      .map(({ id }) =>
        loadPhotoUri(context, id, 'full').catch(() =>
          context.dependencies.photoDevice.findFileUri(id, 'thumbnail'),
        ),
      ),
  );
  const contents = await Promise.all(
    compact(fileUris).map((fileUri) => context.dependencies.photoDevice.readBase64(fileUri)),
  );
  return contents.map((base64) => `data:image/jpeg;base64,${base64}`);
}
