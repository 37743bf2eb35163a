import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';

import { createPhotoDevice } from '../photoDevice';

jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn() } }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const DOWNLOAD_REQUEST = {
  url: 'https://api.example.com/photos/p1',
  headers: {},
  signal: new AbortController().signal,
};
const device = createPhotoDevice();

async function saveUpload() {
  const encodedFile = new File(Paths.cache, 'encoded.jpg');
  encodedFile.write('jpeg');
  const image = { width: 800, height: 600, release() {}, saveAsync: async () => encodedFile };
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue({ renderAsync: async () => image, release() {} });
  await device.saveUploadFile('p1', 'content://picked');
}

afterEach(async () => {
  await device.deleteUploadFiles();
  await device.clearCache();
});

describe('createPhotoDevice', () => {
  it('stores an upload in the documents directory', async () => {
    await saveUpload();

    expect(await device.findUploadPart('p1')).toEqual({
      uri: new File(Paths.document, 'photo-uploads', 'p1.upload.jpg').uri,
      name: 'p1.upload.jpg',
      type: 'image/jpeg',
    });
  });

  it('clears cached copies and keeps uploads', async () => {
    await saveUpload();
    await device.cacheUploadFile('p1');

    await device.clearCache();

    expect(await device.findFileUri('p1', 'full')).toBeNull();
    expect(await device.findFileUri('p1', 'upload')).toMatch(/p1\.upload\.jpg$/);
  });

  it('caches a completed download', async () => {
    jest
      .spyOn(File, 'downloadFileAsync')
      .mockImplementation(async (_url, file) => file.write('jpeg'));

    await device.downloadFile('p1', 'full', DOWNLOAD_REQUEST);

    expect(await device.findFileUri('p1', 'full')).toMatch(/photos\/p1\.full\.jpg$/);
  });

  it('does not cache a truncated download', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
      file.write('jp');
      throw new Error('Connection reset');
    });

    await expect(device.downloadFile('p1', 'full', DOWNLOAD_REQUEST)).rejects.toThrow(
      'Connection reset',
    );

    expect(await device.findFileUri('p1', 'full')).toBeNull();
  });

  it('recovers once the selection of a picker that never returned', async () => {
    jest.mocked(launchCameraAsync).mockReturnValue(new Promise(() => {}));
    jest.mocked(getPendingResultAsync).mockResolvedValue({ assets: [{ uri: 'a.jpg' }] });
    void device.pickImages({ propertyId: 'property-1', source: 'camera', selectionLimit: 1 });
    const restartedDevice = createPhotoDevice();

    expect(await restartedDevice.recoverSelection()).toEqual({
      propertyId: 'property-1',
      imageUris: ['a.jpg'],
    });
    expect(await restartedDevice.recoverSelection()).toBeNull();
  });
});
