import type { FileTransfer } from '@/types/device/fileTransfer';

export function createFileTransfer(): FileTransfer {
  return { clearCache: async () => {} };
}
