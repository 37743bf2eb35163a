import type { FileTransfer, PickedFile, SharedDownload } from '@/types/device/fileTransfer';

interface FakeFileTransfer extends FileTransfer {
  /** What the picker returns. Null is a cancellation. */
  pickedFile: PickedFile | null;
  sharedDownloads: SharedDownload[];
}

export function createFakeFileTransfer(): FakeFileTransfer {
  let hasCachedCopy = false;
  const fileTransfer: FakeFileTransfer = {
    pickedFile: { uri: 'file:///cache/picked.csv', name: 'Contacts.csv', byteCount: 2_048 },
    sharedDownloads: [],
    async pickSpreadsheet() {
      hasCachedCopy = true;
      return fileTransfer.pickedFile;
    },
    findUploadPart: async ({ uri, name }) =>
      hasCachedCopy ? { uri, name, type: 'text/csv' } : null,
    shareDownload: async (download) => void fileTransfer.sharedDownloads.push(download),
    async clearCache() {
      hasCachedCopy = false;
      fileTransfer.sharedDownloads.splice(0);
    },
  };
  return fileTransfer;
}
