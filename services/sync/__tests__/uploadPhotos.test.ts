import { setCurrentTime } from '@/testing/clock';
import { ADMIN_ID, buildProperty } from '@/testing/factories';
import { addUploadRoute, createPhotoTestDevice } from '@/testing/photos';
import { buildErrorResponse } from '@/testing/server/InMemoryServer';

import { photoUploads } from '../../database/schema';
import { deletePhoto, setCoverPhoto } from '../../photos.service';
import { listUploadGroups } from '../../photoUploads.service';
import { uploadPhotos } from '../uploadPhotos';

async function createDeviceWithPhoto(uploadedCount = 0) {
  const device = await createPhotoTestDevice(uploadedCount);
  return { ...device, photo: await device.queuePhoto() };
}

async function createDeviceWithLostResponse() {
  const device = await createDeviceWithPhoto();
  device.server.interceptOnce(device.uploadRoute, async (request, handleNormally) => {
    await handleNormally(request);
    return { status: null };
  });
  await uploadPhotos(device.session);
  return device;
}

async function createDeviceWithUnsentProperty() {
  const device = await createPhotoTestDevice();
  const { value: propertyId } = await device.runWrite((writer) =>
    writer.insertRecord('properties', {
      address_line: '3 Orchard Cottages',
      town: '',
      postcode: 'BA2 8QG',
      kind: 'sale',
      price: 0,
      bedrooms: 2,
      status: 'draft',
    }),
  );
  addUploadRoute(device.server, propertyId);
  await device.queuePhoto(propertyId);
  return { ...device, propertyId };
}

describe('uploadPhotos', () => {
  it('replaces the queued photo with the server’s and keeps its file as the cache', async () => {
    const { session, listPhotos, photoDevice, photo } = await createDeviceWithPhoto();

    expect(await uploadPhotos(session)).toEqual({ refusedCount: 0, shouldRetry: false });

    expect(await listPhotos()).toMatchObject([{ id: photo.id, isUploaded: true }]);
    expect([...photoDevice.files.keys()]).toEqual([`file:///full/${photo.id}.jpg`]);
  });

  it('sends a photo once when two runs overlap', async () => {
    const { session, server, uploadRoute } = await createDeviceWithPhoto();

    await Promise.all([uploadPhotos(session), uploadPhotos(session)]);

    expect(server.requests.filter(({ route }) => route === uploadRoute)).toHaveLength(1);
  });

  it.each([
    ['a network error', { status: null }],
    ['503', buildErrorResponse(503, 'storage_unavailable')],
    ['429', buildErrorResponse(429, 'too_many_attempts')],
    ['a captive portal’s page', { status: 200, data: '<html>' }],
  ])('keeps the photo queued after %s', async (_name, response) => {
    const { session, server, uploadRoute, listPhotos } = await createDeviceWithPhoto();
    server.interceptOnce(uploadRoute, () => response);

    expect(await uploadPhotos(session)).toEqual({ refusedCount: 0, shouldRetry: true });
    expect(await listPhotos()).toMatchObject([{ isUploaded: false }]);
  });

  it.each([
    [500, { refusedCount: 0, shouldRetry: true }],
    [422, { refusedCount: 1, shouldRetry: false }],
  ])('sends the next photo after one fails with %i', async (status, expectedResult) => {
    const { session, server, uploadRoute, queuePhoto } = await createDeviceWithPhoto();
    await queuePhoto();
    server.interceptOnce(uploadRoute, () => ({ status }));

    expect(await uploadPhotos(session)).toEqual(expectedResult);
    expect(server.store.listRecords('photos')).toMatchObject([{ position: 1 }]);
  });

  it('keeps a refused photo’s file and error code', async () => {
    const { session, server, uploadRoute, reader, photoDevice } = await createDeviceWithPhoto();
    server.interceptOnce(uploadRoute, () => buildErrorResponse(409, 'photo_limit'));

    await uploadPhotos(session);

    expect(await listUploadGroups(reader, 'failed')).toMatchObject([
      { addressLine: '14 Alder Crescent', errorCodes: ['photo_limit'] },
    ]);
    expect([...photoDevice.files.values()]).toEqual(['front.heic']);
  });

  it('fails a photo whose file is missing', async () => {
    const { session, reader, photoDevice } = await createDeviceWithPhoto();
    photoDevice.files.clear();

    await uploadPhotos(session);

    expect(await listUploadGroups(reader, 'failed')).toMatchObject([
      { errorCodes: ['file_missing'] },
    ]);
  });

  it('waits until the delete of another of the property’s photos is sent', async () => {
    const { session, listPhotos, runWrite } = await createDeviceWithPhoto(1);
    const [uploadedPhoto] = await listPhotos();
    await runWrite((writer) => deletePhoto(writer, uploadedPhoto));

    await uploadPhotos(session);

    expect(await listPhotos()).toMatchObject([{ isUploaded: false }]);
  });

  it.each([
    ['delete', deletePhoto, { deleted: true }],
    ['move', setCoverPhoto, { position: -1 }],
  ])('applies a %s made during the request', async (_name, editPhoto, expectedFields) => {
    const { session, server, uploadRoute, photo, runWrite, runSync } =
      await createDeviceWithPhoto(1);
    server.interceptOnce(uploadRoute, async (request, handleNormally) => {
      await runWrite((writer) => editPhoto(writer, photo));
      return handleNormally(request);
    });

    await uploadPhotos(session);
    await runSync();

    expect(server.store.listRecords('photos')[1]).toMatchObject(expectedFields);
  });

  it('keeps the queue through an expired token', async () => {
    const { server, runtime } = await createDeviceWithPhoto();
    await runtime.sessionManager.endSession('token_expired');
    await runtime.sessionManager.startSession(ADMIN_ID, server.buildIdentity(ADMIN_ID));
    const session = runtime.sessionManager.state.getState().session!.agencySession!;

    await uploadPhotos(session);

    expect(await listUploadGroups(session.database.reader, 'waiting')).toHaveLength(1);
  });
});

describe('uploadPhotos after a lost response', () => {
  it('lists the photo once when a sync brings the server’s copy', async () => {
    const { runSync, listPhotos } = await createDeviceWithLostResponse();

    await runSync();

    expect(await listPhotos()).toHaveLength(1);
  });

  it('retries with the same id', async () => {
    const { session, server, listPhotos } = await createDeviceWithLostResponse();

    await uploadPhotos(session);

    expect(server.store.listRecords('photos')).toHaveLength(1);
    expect(await listPhotos()).toMatchObject([{ isUploaded: true }]);
  });

  it('deletes the server’s copy of a photo that the user has since deleted', async () => {
    const { session, server, photo, runWrite, runSync } = await createDeviceWithLostResponse();
    await runWrite((writer) => deletePhoto(writer, photo));
    await runSync();

    await uploadPhotos(session);
    await runSync();

    expect(server.store.listRecords('photos')).toMatchObject([{ deleted: true }]);
  });
});

describe('uploadPhotos with a deleted upload', () => {
  it.each([
    ['2027-01-14T10:00:05Z', 1],
    ['2027-01-14T10:05:00Z', 0],
  ])('after a sync at %s keeps %i row and file', async (syncTime, expectedCount) => {
    setCurrentTime('2027-01-14T10:00:00Z');
    const { session, photo, runWrite, runSync, reader, photoDevice } =
      await createDeviceWithPhoto();
    await runWrite((writer) => deletePhoto(writer, photo));
    setCurrentTime(syncTime);
    await runSync();

    await uploadPhotos(session);

    expect(await reader.select().from(photoUploads)).toHaveLength(expectedCount);
    expect(photoDevice.files.size).toBe(expectedCount);
  });
});

describe('uploadPhotos with an unsent property', () => {
  it('waits for the property', async () => {
    const { session, reader } = await createDeviceWithUnsentProperty();

    await uploadPhotos(session);

    expect(await listUploadGroups(reader, 'waiting')).toHaveLength(1);
  });

  it('fails the photos of a rejected property', async () => {
    const { session, server, runSync, reader } = await createDeviceWithUnsentProperty();
    server.store.getRejectionCode = () => 'invalid_input';
    await runSync();

    await uploadPhotos(session);

    expect(await listUploadGroups(reader, 'failed')).toMatchObject([
      { errorCodes: ['property_rejected'] },
    ]);
  });

  it('sends them once the rejected property is saved', async () => {
    const { session, server, runSync, propertyId } = await createDeviceWithUnsentProperty();
    server.store.getRejectionCode = () => 'invalid_input';
    await runSync();
    await uploadPhotos(session);
    server.store.putRecord('properties', buildProperty({ id: propertyId }));
    await runSync();

    await uploadPhotos(session);

    expect(server.store.listRecords('photos')).toHaveLength(1);
  });
});
