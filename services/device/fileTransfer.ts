import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileTransfer, PickedFile } from '@/types/device/fileTransfer';

import { deleteIfExists } from './files';

const BINARY_MIME_TYPE = 'application/octet-stream';

// Android's file providers disagree on the type of a CSV file.
const SPREADSHEET_MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  BINARY_MIME_TYPE,
];

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** expo-document-picker copies each picked file here, and never deletes it. */
function getPickerDirectory(): Directory {
  return new Directory(Paths.cache, 'DocumentPicker');
}

export async function pickSpreadsheet(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: SPREADSHEET_MIME_TYPES, base64: false });
  if (!assets) {
    return null;
  }
  const [{ uri, name, size }] = assets;
  return { uri, name, byteCount: size ?? null };
}

export function createFileTransfer(): FileTransfer {
  return {
    pickSpreadsheet,

    findUploadPart: async ({ uri, name }) =>
      new File(uri).exists ? { uri, name, type: BINARY_MIME_TYPE } : null,

    async shareDownload({ url, headers, signal, fileName, mimeType, onProgress }) {
      getExportDirectory().create({ idempotent: true });
      const file = new File(getExportDirectory(), fileName);
      deleteIfExists(file);

      // A task continues in the background, and has a read timeout of 60 s on Android.
      // `File.downloadFileAsync` has 10 s.
      const task = File.createDownloadTask(url, file, {
        headers,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      try {
        await task.downloadAsync();
      } catch (error) {
        // Android leaves a truncated file behind.
        deleteIfExists(file);
        throw error;
      }
      await shareAsync(file.uri, { mimeType });
    },

    async clearCache() {
      deleteIfExists(getExportDirectory());
      deleteIfExists(getPickerDirectory());
    },
  };
}
