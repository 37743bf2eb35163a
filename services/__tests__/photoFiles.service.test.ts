import { ADMIN_ID } from '@/testing/factories';
import { createPhotoTestDevice } from '@/testing/photos';

import { loadPhotoUri, readPropertyPhotoDataUris } from '../photoFiles.service';

describe('loadPhotoUri', () => {
  it('makes one request, with the bearer token, for concurrent and later loads', async () => {
    const { session, photoDevice } = await createPhotoTestDevice(1);
    const loadThumbnail = () => loadPhotoUri(session, 'photo-0', 'thumbnail');

    await Promise.all([loadThumbnail(), loadThumbnail()]);
    await loadThumbnail();

    expect(photoDevice.downloadRequests).toMatchObject([
      {
        url: 'https://api.example.com/photos/photo-0?size=thumbnail',
        headers: { Authorization: `Bearer ${ADMIN_ID}` },
      },
    ]);
  });

  it('downloads again after a failure', async () => {
    const { session, photoDevice } = await createPhotoTestDevice(1);
    photoDevice.canDownload = false;
    await expect(loadPhotoUri(session, 'photo-0', 'full')).rejects.toThrow('unreachable');
    photoDevice.canDownload = true;

    expect(await loadPhotoUri(session, 'photo-0', 'full')).toBe('file:///full/photo-0.jpg');
  });
});

describe('readPropertyPhotoDataUris', () => {
  it('downloads no more than the limit', async () => {
    const { session, propertyId, photoDevice } = await createPhotoTestDevice(5);

    expect(await readPropertyPhotoDataUris(session, propertyId, 2)).toHaveLength(2);
    expect(photoDevice.downloadRequests).toHaveLength(2);
  });

  it('returns cached thumbnails and queued photos offline, and omits the others', async () => {
    const { session, propertyId, photoDevice, queuePhoto } = await createPhotoTestDevice(2);
    photoDevice.files.set('file:///thumbnail/photo-1.jpg', 'small');
    await queuePhoto();
    photoDevice.canDownload = false;

    expect(await readPropertyPhotoDataUris(session, propertyId, 20)).toEqual([
      'data:image/jpeg;base64,c21hbGw=',
      'data:image/jpeg;base64,ZnJvbnQuaGVpYw==',
    ]);
  });
});
