import type { FileTransfer } from '@/types/device/fileTransfer';

export function createFakeFileTransfer(): FileTransfer {
  return { clearCache: async () => {} };
}
