import times from 'lodash/times';

import { importImages } from '@/services/photoImport.service';
import { listPropertyPhotos } from '@/services/photos.service';

import { createTestDevice } from './device';
import { buildPhoto, buildProperty } from './factories';
import { InMemoryServer } from './server/InMemoryServer';

/** Adds the upload route of `propertyId`, which is idempotent like the real one, and returns it. */
export function addUploadRoute(server: InMemoryServer, propertyId: string): string {
  const route = `POST /properties/${propertyId}/photos`;
  server.routes[route] = ({ body }) => {
    const photo = buildPhoto({
      id: body.get('photo_id'),
      property_id: propertyId,
      position: Number(body.get('position')),
    });
    const storedPhoto = server.store.listRecords('photos').find(({ id }) => id === photo.id);
    return {
      status: 200,
      data: storedPhoto ?? server.store.putRecord('photos', photo, body.get('device_id')),
    };
  };
  return route;
}

/** A server with one property, whose photos have the ids "photo-0", "photo-1" and so on. */
export function createPhotoServer(photoCount = 0) {
  const property = buildProperty();
  const photos = times(photoCount, (position) =>
    buildPhoto({ id: `photo-${position}`, property_id: property.id, position }),
  );
  const server = new InMemoryServer({ properties: [property], photos });
  return { server, propertyId: property.id, uploadRoute: addUploadRoute(server, property.id) };
}

export async function createPhotoTestDevice(photoCount = 0) {
  const { server, propertyId, uploadRoute } = createPhotoServer(photoCount);
  const device = await createTestDevice({ server });
  const listPhotos = (id = propertyId) => listPropertyPhotos(device.reader, id);

  return {
    ...device,
    propertyId,
    uploadRoute,
    photoDevice: device.dependencies.photoDevice,
    listPhotos,
    listPhotoIds: async () => (await listPhotos()).map((photo) => photo.id),
    async queuePhoto(id = propertyId) {
      await importImages(device.session, { propertyId: id, imageUris: ['front.heic'] });
      return (await listPhotos(id)).at(-1)!;
    },
  };
}
