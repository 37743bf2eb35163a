export interface DocumentSharer {
  /** Deletes the PDFs that were written for the share sheet. */
  clearCache: () => Promise<void>;
}
