import type { FileTransfer } from '@/types/device/fileTransfer';

export function createBrowserFileTransfer(): FileTransfer {
  return { clearCache: async () => {} };
}
