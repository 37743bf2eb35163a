import { encodeJpeg, launchPicker } from '@/services/device/imagePicker';
import type { PhotoDevice, PhotoVariant } from '@/types/device/photos';

const UPLOAD_CACHE_NAME = 'fanlight.photoUploads';
const DOWNLOAD_CACHE_NAME = 'fanlight.photos';
/** Set this `localStorage` key to "denied" to refuse the camera. */
const CAMERA_PERMISSION_KEY = 'fanlight.cameraPermission';

function openCache(variant: PhotoVariant): Promise<Cache> {
  return caches.open(variant === 'upload' ? UPLOAD_CACHE_NAME : DOWNLOAD_CACHE_NAME);
}

function getFilePath(photoId: string, variant: PhotoVariant): string {
  return `/${photoId}.${variant}.jpg`;
}

async function readFile(photoId: string, variant: PhotoVariant): Promise<Blob | null> {
  const response = await (await openCache(variant)).match(getFilePath(photoId, variant));
  return response?.blob() ?? null;
}

async function writeFile(photoId: string, variant: PhotoVariant, content: Blob): Promise<void> {
  await (await openCache(variant)).put(getFilePath(photoId, variant), new Response(content));
}

async function fetchBlob(url: string, options?: RequestInit): Promise<Blob> {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(`url=${url} answered with status=${response.status}`);
  }
  return response.blob();
}

/** Keeps files in Cache Storage, so that they survive a reload. The camera is a file chooser. */
export function createBrowserPhotoDevice(): PhotoDevice {
  const objectUrls: Record<string, string> = {};

  function getObjectUrl(photoId: string, variant: PhotoVariant, content: Blob): string {
    return (objectUrls[getFilePath(photoId, variant)] ??= URL.createObjectURL(content));
  }

  return {
    requestCameraPermission: async () => localStorage.getItem(CAMERA_PERMISSION_KEY) !== 'denied',
    pickImages: launchPicker,
    recoverSelection: async () => null,

    async saveUploadFile(photoId, imageUri) {
      await writeFile(photoId, 'upload', await fetchBlob(await encodeJpeg(imageUri)));
    },

    findUploadPart: (photoId) => readFile(photoId, 'upload'),

    async cacheUploadFile(photoId) {
      const content = await readFile(photoId, 'upload');
      if (content) {
        await writeFile(photoId, 'full', content);
      }
    },

    async deleteUploadFile(photoId) {
      await (await openCache('upload')).delete(getFilePath(photoId, 'upload'));
    },

    deleteUploadFiles: async () => void (await caches.delete(UPLOAD_CACHE_NAME)),

    async findFileUri(photoId, variant) {
      const content = await readFile(photoId, variant);
      return content && getObjectUrl(photoId, variant, content);
    },

    async downloadFile(photoId, size, { url, ...options }) {
      const content = await fetchBlob(url, { ...options, cache: 'no-store' });
      await writeFile(photoId, size, content);
      return getObjectUrl(photoId, size, content);
    },

    async readBase64(fileUri) {
      const bytes = new Uint8Array(await (await fetchBlob(fileUri)).arrayBuffer());
      return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
    },

    clearCache: async () => void (await caches.delete(DOWNLOAD_CACHE_NAME)),
  };
}
