import type { PhotoDevice } from '@/types/device/photos';

export function createFakePhotoDevice(): PhotoDevice {
  return { clearCache: async () => {}, deleteUploadFiles: async () => {} };
}
