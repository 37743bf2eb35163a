import type { PhotoDevice } from '@/types/device/photos';

export function createPhotoDevice(): PhotoDevice {
  return { clearCache: async () => {}, deleteUploadFiles: async () => {} };
}
