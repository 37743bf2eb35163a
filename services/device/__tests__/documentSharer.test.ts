import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createDocumentSharer } from '../documentSharer';

const mockFileUris = new Set<string>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => {
    mockFileUris.add('file:///cache/Print/random.pdf');
    return { uri: 'file:///cache/Print/random.pdf' };
  }),
}));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;

    constructor(...parts: (string | { uri: string })[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get exists() {
      return this.listFileUris().length > 0;
    }
    listFileUris() {
      return [...mockFileUris].filter((uri) => uri.startsWith(this.uri));
    }
    create() {}
    delete() {
      this.listFileUris().forEach((uri) => mockFileUris.delete(uri));
    }
    async move(destination: Entry) {
      mockFileUris.delete(this.uri);
      mockFileUris.add(destination.uri);
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'file:///cache' } };
});

const DOCUMENT = { fileName: 'Particulars.pdf', html: '<h1>14 Alder Crescent</h1>' };

describe('documentSharer', () => {
  it('prints on A4', async () => {
    await createDocumentSharer().sharePdf(DOCUMENT);

    expect(printToFileAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ html: '<h1>14 Alder Crescent</h1>', width: 595, height: 842 }),
    );
  });

  it('shares the PDF under fileName', async () => {
    await createDocumentSharer().sharePdf(DOCUMENT);

    expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/documents/Particulars.pdf', {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });

  it('leaves no PDF after clearCache', async () => {
    const documentSharer = createDocumentSharer();
    await documentSharer.sharePdf(DOCUMENT);

    await documentSharer.clearCache();

    expect([...mockFileUris]).toEqual([]);
  });
});
