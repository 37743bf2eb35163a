import type { DownloadRequest, FilePart } from './photos';

export interface PickedFile {
  uri: string;
  name: string;
  /** Null if the file's provider does not report it. */
  byteCount: number | null;
}

export interface SharedDownload extends DownloadRequest {
  fileName: string;
  mimeType: string;
  onProgress: (downloadedByteCount: number) => void;
}

export interface FileTransfer {
  /** Resolves to null if the user cancelled. */
  pickSpreadsheet: () => Promise<PickedFile | null>;
  /** Resolves to null if the picker's cached copy has been deleted. */
  findUploadPart: (file: PickedFile) => Promise<FilePart | null>;
  /** Streams the response to a file, then opens the share sheet. A failure leaves no file. */
  shareDownload: (download: SharedDownload) => Promise<void>;
  /** Deletes the downloaded exports and the copies of picked files. */
  clearCache: () => Promise<void>;
}
