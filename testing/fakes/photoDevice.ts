import type {
  DownloadRequest,
  ImageSelection,
  PhotoDevice,
  PhotoVariant,
  PickerRequest,
} from '@/types/device/photos';

/** An image that `saveUploadFile` cannot decode. */
export const CORRUPT_IMAGE_URI = 'corrupt.heic';

function getFileUri(photoId: string, variant: PhotoVariant): string {
  return `file:///${variant}/${photoId}.jpg`;
}

/** A file's content is the URI or URL that it was made from. */
export function createFakePhotoDevice() {
  const files = new Map<string, string>();
  const state = {
    files,
    isCameraGranted: true,
    canDownload: true,
    /** What the user picks next. */
    pickedUris: [] as string[],
    pendingSelection: null as ImageSelection | null,
    pickerRequests: [] as PickerRequest[],
    downloadRequests: [] as DownloadRequest[],
  };

  async function deleteFiles(pattern: RegExp): Promise<void> {
    [...files.keys()].filter((uri) => pattern.test(uri)).forEach((uri) => files.delete(uri));
  }

  const device: PhotoDevice = {
    requestCameraPermission: async () => state.isCameraGranted,
    async pickImages(request) {
      if (request.source === 'camera' && !state.isCameraGranted) {
        throw new Error('source=camera requires the camera permission');
      }
      state.pickerRequests.push(request);
      // Some Android galleries ignore `selectionLimit`.
      return { propertyId: request.propertyId, imageUris: state.pickedUris };
    },
    async recoverSelection() {
      const selection = state.pendingSelection;
      state.pendingSelection = null;
      return selection;
    },
    async saveUploadFile(photoId, imageUri) {
      if (imageUri === CORRUPT_IMAGE_URI) {
        throw new Error(`imageUri=${imageUri} cannot be decoded`);
      }
      files.set(getFileUri(photoId, 'upload'), imageUri);
    },
    async findUploadPart(photoId) {
      const uri = await device.findFileUri(photoId, 'upload');
      return uri === null ? null : { uri, name: `${photoId}.jpg`, type: 'image/jpeg' };
    },
    async cacheUploadFile(photoId) {
      const content = files.get(getFileUri(photoId, 'upload'));
      if (content) {
        files.set(getFileUri(photoId, 'full'), content);
      }
    },
    deleteUploadFile: async (photoId) => void files.delete(getFileUri(photoId, 'upload')),
    deleteUploadFiles: () => deleteFiles(/\/upload\//),
    async findFileUri(photoId, variant) {
      const uri = getFileUri(photoId, variant);
      return files.has(uri) ? uri : null;
    },
    async downloadFile(photoId, size, request) {
      state.downloadRequests.push(request);
      if (!state.canDownload) {
        throw new Error(`url=${request.url} is unreachable`);
      }
      files.set(getFileUri(photoId, size), request.url);
      return getFileUri(photoId, size);
    },
    readBase64: async (fileUri) => btoa(files.get(fileUri)!),
    clearCache: () => deleteFiles(/\/(full|thumbnail)\//),
  };
  return Object.assign(state, device);
}
