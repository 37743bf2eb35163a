import type { PhotoDevice } from '@/types/device/photos';

export function createBrowserPhotoDevice(): PhotoDevice {
  return { clearCache: async () => {}, deleteUploadFiles: async () => {} };
}
