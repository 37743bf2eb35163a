export interface PhotoDevice {
  /** Deletes the downloaded photos. */
  clearCache: () => Promise<void>;
  /** Deletes the files of photos that are still to upload. */
  deleteUploadFiles: () => Promise<void>;
}
