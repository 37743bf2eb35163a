import { buildPhoto } from '@/testing/factories';
import { createPhotoTestDevice } from '@/testing/photos';

import { pendingChanges } from '../database/schema';
import { deletePhoto, movePhoto, restorePhoto, setCoverPhoto } from '../photos.service';
import { findPropertySummary } from '../properties.service';
import { uploadPhotos } from '../sync/uploadPhotos';

describe('setCoverPhoto', () => {
  it('makes a queued photo the cover without queueing a change', async () => {
    const { queuePhoto, runWrite, reader, propertyId } = await createPhotoTestDevice(2);
    const photo = await queuePhoto();

    await runWrite((writer) => setCoverPhoto(writer, photo));

    expect(await findPropertySummary(reader, propertyId)).toMatchObject({
      cover_photo_id: photo.id,
    });
    expect(await reader.select().from(pendingChanges)).toEqual([]);
  });

  it('changes only the new cover when it is uploaded', async () => {
    const { listPhotos, runWrite, reader } = await createPhotoTestDevice(3);
    const photos = await listPhotos();

    await runWrite((writer) => setCoverPhoto(writer, photos[2]));

    expect(await reader.select().from(pendingChanges)).toMatchObject([
      { record_id: 'photo-2', payload: { position: -1 } },
    ]);
  });
});

describe('movePhoto', () => {
  it.each([
    [1, -1, ['photo-1', 'photo-0', 'photo-2']],
    [1, 1, ['photo-0', 'photo-2', 'photo-1']],
    [0, -1, ['photo-0', 'photo-1', 'photo-2']],
    [2, 1, ['photo-0', 'photo-1', 'photo-2']],
  ] as const)('moves index %i by %i', async (index, offset, expectedIds) => {
    const { listPhotos, listPhotoIds, runWrite } = await createPhotoTestDevice(3);
    const photos = await listPhotos();

    await runWrite((writer) => movePhoto(writer, photos[index], offset));

    expect(await listPhotoIds()).toEqual(expectedIds);
  });

  it('swaps two photos that have the same position', async () => {
    const device = await createPhotoTestDevice(1);
    device.server.store.putRecord(
      'photos',
      buildPhoto({ id: 'photo-1', property_id: device.propertyId }),
    );
    await device.runSync();
    const [firstPhoto] = await device.listPhotos();

    await device.runWrite((writer) => movePhoto(writer, firstPhoto, 1));

    expect(await device.listPhotoIds()).toEqual(['photo-1', 'photo-0']);
  });
});

describe('deletePhoto', () => {
  it('makes the next photo the cover', async () => {
    const { listPhotos, runWrite, reader, propertyId } = await createPhotoTestDevice(2);
    const [cover] = await listPhotos();

    await runWrite((writer) => deletePhoto(writer, cover));

    expect(await findPropertySummary(reader, propertyId)).toMatchObject({
      cover_photo_id: 'photo-1',
    });
  });

  it('deletes on the server a photo that was uploaded after it was listed', async () => {
    const { queuePhoto, runWrite, runSync, session, server } = await createPhotoTestDevice();
    const photo = await queuePhoto();
    await uploadPhotos(session);

    await runWrite((writer) => deletePhoto(writer, photo));
    await runSync();

    expect(server.store.listRecords('photos')).toMatchObject([{ deleted: true }]);
  });
});

describe('restorePhoto', () => {
  it('returns a queued photo to the list', async () => {
    const { queuePhoto, runWrite, listPhotoIds } = await createPhotoTestDevice(1);
    const photo = await queuePhoto();
    await runWrite((writer) => deletePhoto(writer, photo));

    await runWrite((writer) => restorePhoto(writer, photo));

    expect(await listPhotoIds()).toEqual(['photo-0', photo.id]);
  });

  it('refuses a 21st photo', async () => {
    const { queuePhoto, runWrite, listPhotos } = await createPhotoTestDevice(20);
    const [photo] = await listPhotos();
    await runWrite((writer) => deletePhoto(writer, photo));
    await queuePhoto();

    const { value: isRestored } = await runWrite((writer) => restorePhoto(writer, photo));

    expect(isRestored).toBe(false);
    expect(await listPhotos()).toHaveLength(20);
  });
});
