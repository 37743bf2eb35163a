import type { DocumentSharer } from '@/types/device/documents';

export function createFakeDocumentSharer(): DocumentSharer {
  return { clearCache: async () => {} };
}
