import type { ApiSchemas } from '../records';

export type PhotoSize = ApiSchemas['PhotoSize'];
export type PhotoSource = 'camera' | 'gallery';

/** An `upload` file is the only copy of its photo. The sizes are cached copies of the server's. */
export type PhotoVariant = PhotoSize | 'upload';

/** The file value of a `FormData`. React Native streams it from `uri`. */
export type FilePart = Blob | { uri: string; name: string; type: string };

declare global {
  // The DOM's declaration hides React Native's, and lacks its file value.
  interface FormData {
    append(name: string, value: FilePart): void;
  }
}

export interface ImageSelection {
  propertyId: string;
  /** Temporary files of any format and size. Empty if the user cancelled. */
  imageUris: string[];
}

export interface PickerRequest {
  propertyId: string;
  source: PhotoSource;
  selectionLimit: number;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

export interface PhotoDevice {
  /** Resolves to whether it is granted. The gallery picker needs no permission. */
  requestCameraPermission: () => Promise<boolean>;
  pickImages: (request: PickerRequest) => Promise<ImageSelection>;
  /** Returns, once, a selection that ended after Android had destroyed the app's activity. */
  recoverSelection: () => Promise<ImageSelection | null>;

  /** Stores `imageUri` durably, as a JPEG within `MAX_PHOTO_SIDE_PIXELS`. */
  saveUploadFile: (photoId: string, imageUri: string) => Promise<void>;
  findUploadPart: (photoId: string) => Promise<FilePart | null>;
  /** Copies the upload file, if there is one, to the cache as the `full` size. */
  cacheUploadFile: (photoId: string) => Promise<void>;
  deleteUploadFile: (photoId: string) => Promise<void>;
  /** Deletes the files of photos that are still to upload. */
  deleteUploadFiles: () => Promise<void>;

  findFileUri: (photoId: string, variant: PhotoVariant) => Promise<string | null>;
  /** Resolves to the cached file's URI. A failed download caches nothing. */
  downloadFile: (photoId: string, size: PhotoSize, request: DownloadRequest) => Promise<string>;
  readBase64: (fileUri: string) => Promise<string>;
  /** Deletes the downloaded photos. */
  clearCache: () => Promise<void>;
}
