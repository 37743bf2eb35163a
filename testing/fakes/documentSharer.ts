import type { PrintableDocument } from '@/types/device/documents';

export function createFakeDocumentSharer() {
  const sharedDocuments: PrintableDocument[] = [];
  return {
    sharedDocuments,
    sharePdf: async (document: PrintableDocument) => void sharedDocuments.push(document),
    clearCache: async () => void sharedDocuments.splice(0),
  };
}
