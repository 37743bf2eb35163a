import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { encodeJpeg, launchPicker } from '../imagePicker';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockImage(width, height) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'out.jpg' })),
  };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { image, context };
}

describe('encodeJpeg', () => {
  it.each([
    [4032, 3024, [[{ width: 1600 }]]],
    [3024, 4032, [[{ height: 1600 }]]],
    [1601, 1601, [[{ width: 1600 }]]],
    [1600, 1200, []],
    [640, 480, []],
  ])('limits the longer side of %i x %i', async (width, height, expectedCalls) => {
    const { context } = mockImage(width, height);

    await encodeJpeg('in.heic');

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  it('encodes a small image as JPEG too', async () => {
    const { image } = mockImage(640, 480);

    expect(await encodeJpeg('in.heic')).toBe('out.jpg');
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
  });
});

describe('launchPicker', () => {
  it('passes the selection limit to the gallery', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets: [{ uri: 'a.heic' }] });

    const selection = await launchPicker({
      propertyId: 'p1',
      source: 'gallery',
      selectionLimit: 3,
    });

    expect(selection).toEqual({ propertyId: 'p1', imageUris: ['a.heic'] });
    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
    );
  });

  it('returns no images when the camera is cancelled', async () => {
    jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

    const selection = await launchPicker({ propertyId: 'p1', source: 'camera', selectionLimit: 3 });

    expect(selection.imageUris).toEqual([]);
  });
});
