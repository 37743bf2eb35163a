import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { createFileTransfer } from '../fileTransfer';

const mockFileUris = new Set<string>();
const mockReceiveResponse = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;

    constructor(...parts: (string | { uri: string })[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    static createDownloadTask(url: string, destination: Entry, options: object) {
      return {
        async downloadAsync() {
          mockFileUris.add(destination.uri);
          await mockReceiveResponse(url, options);
        },
      };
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
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'file:///cache' } };
});

const PICKED_URI = 'file:///cache/DocumentPicker/random.csv';
const PICKED_FILE = { uri: PICKED_URI, name: 'Contacts.csv', byteCount: 2_048 };
const DOWNLOAD = {
  url: 'https://api.example.com/exports/people.csv',
  headers: { Authorization: 'Bearer token' },
  signal: new AbortController().signal,
  fileName: 'people.csv',
  mimeType: 'text/csv',
  onProgress: jest.fn(),
};
const fileTransfer = createFileTransfer();

beforeEach(() => {
  jest.clearAllMocks();
  mockFileUris.clear();
});

describe('fileTransfer', () => {
  it('returns the picked file with its size', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValueOnce({
      canceled: false,
      assets: [{ uri: PICKED_URI, name: 'Contacts.csv', size: 2_048, lastModified: 0 }],
    });

    expect(await fileTransfer.pickSpreadsheet()).toEqual(PICKED_FILE);
  });

  it('returns null when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });

    expect(await fileTransfer.pickSpreadsheet()).toBeNull();
  });

  it('has no upload part once the picked copy is deleted', async () => {
    expect(await fileTransfer.findUploadPart(PICKED_FILE)).toBeNull();
  });

  it('downloads with the request’s headers', async () => {
    await fileTransfer.shareDownload(DOWNLOAD);

    expect(mockReceiveResponse).toHaveBeenCalledWith(
      'https://api.example.com/exports/people.csv',
      expect.objectContaining({ headers: { Authorization: 'Bearer token' } }),
    );
  });

  it('shares a download under fileName', async () => {
    await fileTransfer.shareDownload(DOWNLOAD);

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/people.csv', {
      mimeType: 'text/csv',
    });
  });

  it('neither shares nor keeps a truncated download', async () => {
    mockReceiveResponse.mockRejectedValueOnce(new Error('Connection reset'));

    await expect(fileTransfer.shareDownload(DOWNLOAD)).rejects.toThrow('Connection reset');

    expect(shareAsync).not.toHaveBeenCalled();
    expect([...mockFileUris]).toEqual([]);
  });

  it('leaves no export or picked copy after clearCache', async () => {
    mockFileUris.add(PICKED_URI);
    await fileTransfer.shareDownload(DOWNLOAD);

    await fileTransfer.clearCache();

    expect([...mockFileUris]).toEqual([]);
  });
});
