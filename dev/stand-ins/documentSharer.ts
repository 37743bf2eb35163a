import type { DocumentSharer } from '@/types/device/documents';

export function createBrowserDocumentSharer(): DocumentSharer {
  return { clearCache: async () => {} };
}
