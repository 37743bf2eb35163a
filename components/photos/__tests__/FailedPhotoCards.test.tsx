import { screen, waitFor } from '@testing-library/react-native';

import { importImages } from '@/services/photoImport.service';
import { uploadPhotos } from '@/services/sync/uploadPhotos';
import { pressButton } from '@/testing/interactions';
import { createPhotoServer } from '@/testing/photos';
import { renderApp } from '@/testing/renderApp';
import { buildErrorResponse } from '@/testing/server/InMemoryServer';

const LIMIT_MESSAGE = 'A property can have up to 20 photos. Delete one, then try again.';

async function renderRefusedPhoto(response = buildErrorResponse(409, 'photo_limit')) {
  const { server, propertyId, uploadRoute } = createPhotoServer();
  server.interceptOnce(uploadRoute, () => response);
  const device = await renderApp('/sync', {
    server,
    async prepare({ session }) {
      await importImages(session, { propertyId, imageUris: ['a.jpg'] });
      await uploadPhotos(session);
    },
  });
  await screen.findByText('Not uploaded');
  return device;
}

describe('FailedPhotoCards', () => {
  it('explains how to resolve the photo limit', async () => {
    await renderRefusedPhoto();

    expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  });

  it.each([
    ['invalid_image', 422],
    ['photo_too_large', 413],
  ] as const)('offers no retry after %s', async (errorCode, status) => {
    await renderRefusedPhoto(buildErrorResponse(status, errorCode));

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Upload again' })).not.toBeOnTheScreen();
  });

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
