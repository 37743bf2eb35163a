export interface FileTransfer {
  /** Deletes the downloaded exports and the copies of picked files. */
  clearCache: () => Promise<void>;
}
