export interface PrintableDocument {
  /** Includes the ".pdf" extension. */
  fileName: string;
  /** Self-contained: iOS cannot load local files into a printed page. */
  html: string;
}

export interface DocumentSharer {
  /** Renders `document` as an A4 PDF, and opens the share sheet. */
  sharePdf: (document: PrintableDocument) => Promise<void>;
  /** Deletes the PDFs that were written for the share sheet. */
  clearCache: () => Promise<void>;
}
