import type { DocumentSharer } from '@/types/device/documents';

export function createDocumentSharer(): DocumentSharer {
  return { clearCache: async () => {} };
}
