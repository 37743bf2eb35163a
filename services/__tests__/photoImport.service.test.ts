import { CORRUPT_IMAGE_URI } from '@/testing/fakes/photoDevice';
import { createPhotoTestDevice } from '@/testing/photos';

import { importImages } from '../photoImport.service';

describe('importImages', () => {
  it('stops at 20 photos and keeps no file for the others', async () => {
    const { session, propertyId, photoDevice } = await createPhotoTestDevice(19);

    const result = await importImages(session, {
      propertyId,
      imageUris: ['a.jpg', 'b.jpg', 'c.jpg'],
    });

    expect(result).toEqual({ addedCount: 1, overLimitCount: 2, failedCount: 0 });
    expect([...photoDevice.files.values()]).toEqual(['a.jpg']);
  });

  it('continues after an image that cannot be decoded', async () => {
    const { session, propertyId } = await createPhotoTestDevice();

    const result = await importImages(session, {
      propertyId,
      imageUris: [CORRUPT_IMAGE_URI, 'b.jpg'],
    });

    expect(result).toEqual({ addedCount: 1, overLimitCount: 0, failedCount: 1 });
  });

  it('keeps no file after a sign-out', async () => {
    const { session, propertyId, photoDevice, runtime } = await createPhotoTestDevice();
    await runtime.sessionManager.endSession('signed_out');

    await importImages(session, { propertyId, imageUris: ['a.jpg'] });

    expect(photoDevice.files.size).toBe(0);
  });
});
