import { screen, waitFor } from '@testing-library/react-native';

import { importImages } from '@/services/photoImport.service';
import { uploadPhotos } from '@/services/sync/uploadPhotos';
import { pressButton } from '@/testing/interactions';
import { createPhotoServer } from '@/testing/photos';
import { renderApp } from '@/testing/renderApp';
import { buildErrorResponse } from '@/testing/server/InMemoryServer';

const LIMIT_MESSAGE = 'A property can have up to 20 photos.';

async function renderRefusedPhoto() {
  const { server, propertyId, uploadRoute } = createPhotoServer();
  server.interceptOnce(uploadRoute, () => buildErrorResponse(409, 'photo_limit'));
  const device = await renderApp('/sync', {
    server,
    async prepare({ session }) {
      await importImages(session, { propertyId, imageUris: ['a.jpg'] });
      await uploadPhotos(session);
    },
  });
  await screen.findByText(LIMIT_MESSAGE);
  return device;
}

describe('FailedPhotoCards', () => {
  it('uploads a refused photo again', async () => {
    const { server } = await renderRefusedPhoto();

    await pressButton('Upload again');

    await waitFor(() => expect(server.store.listRecords('photos')).toHaveLength(1));
  });

  it('lists a retried photo as waiting while offline', async () => {
    const { server } = await renderRefusedPhoto();
    server.isReachable = false;

    await pressButton('Upload again');

    expect(await screen.findByText(/^14 Alder Crescent · \d\d:\d\d$/)).toBeOnTheScreen();
  });

  it('discards a refused photo after confirmation', async () => {
    await renderRefusedPhoto();
    await pressButton('Discard');
    await screen.findByText('Discard this photo?');

    await pressButton('Discard');

    await waitFor(() =>
      expect(
        screen.queryByText(LIMIT_MESSAGE, { includeHiddenElements: true }),
      ).not.toBeOnTheScreen(),
    );
  });
});
