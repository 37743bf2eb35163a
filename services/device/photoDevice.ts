import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { getPendingResultAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import type { PhotoDevice, PhotoVariant } from '@/types/device/photos';

import { deleteIfExists } from './files';
import { buildSelection, encodeJpeg, launchPicker } from './imagePicker';

// Paths are derived on each use, because the iOS container moves between updates.
function getUploadDirectory(): Directory {
  return new Directory(Paths.document, 'photo-uploads');
}

function getCacheDirectory(): Directory {
  return new Directory(Paths.cache, 'photos');
}

function getPhotoFile(photoId: string, variant: PhotoVariant): File {
  const directory = variant === 'upload' ? getUploadDirectory() : getCacheDirectory();
  return new File(directory, `${photoId}.${variant}.jpg`);
}

/** Holds the id of the property that the open picker is for. */
function getPickerStateFile(): File {
  return new File(getUploadDirectory(), 'picker-property-id.txt');
}

export function createPhotoDevice(): PhotoDevice {
  return {
    requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,

    async pickImages(request) {
      getUploadDirectory().create({ idempotent: true });
      getPickerStateFile().write(request.propertyId);
      try {
        return await launchPicker(request);
      } finally {
        deleteIfExists(getPickerStateFile());
      }
    },

    async recoverSelection() {
      const stateFile = getPickerStateFile();
      if (!stateFile.exists) {
        return null;
      }
      const propertyId = stateFile.textSync();
      stateFile.delete();
      const result = await getPendingResultAsync();
      return result && 'assets' in result ? buildSelection(propertyId, result) : null;
    },

    async saveUploadFile(photoId, imageUri) {
      const encodedFile = new File(await encodeJpeg(imageUri));
      getUploadDirectory().create({ idempotent: true });
      await encodedFile.move(getPhotoFile(photoId, 'upload'));
      // The picker's full-size copy would otherwise outlast a sign-out.
      if (imageUri.startsWith(Paths.cache.uri)) {
        deleteIfExists(new File(imageUri));
      }
    },

    async findUploadPart(photoId) {
      const file = getPhotoFile(photoId, 'upload');
      return file.exists ? { uri: file.uri, name: file.name, type: 'image/jpeg' } : null;
    },

    async cacheUploadFile(photoId) {
      const file = getPhotoFile(photoId, 'upload');
      if (file.exists) {
        getCacheDirectory().create({ idempotent: true });
        await file.copy(getPhotoFile(photoId, 'full'), { overwrite: true });
      }
    },

    deleteUploadFile: async (photoId) => deleteIfExists(getPhotoFile(photoId, 'upload')),
    deleteUploadFiles: async () => deleteIfExists(getUploadDirectory()),

    async findFileUri(photoId, variant) {
      const file = getPhotoFile(photoId, variant);
      return file.exists ? file.uri : null;
    },

    async downloadFile(photoId, size, { url, headers, signal }) {
      getCacheDirectory().create({ idempotent: true });
      const file = getPhotoFile(photoId, size);
      // Android leaves a truncated file behind when a download fails.
      const partialFile = new File(`${file.uri}.partial`);
      await File.downloadFileAsync(url, partialFile, { headers, signal, idempotent: true });
      await partialFile.move(file, { overwrite: true });
      return file.uri;
    },

    readBase64: (fileUri) => new File(fileUri).base64(),

    async clearCache() {
      deleteIfExists(getCacheDirectory());
      await Image.clearMemoryCache();
    },
  };
}
