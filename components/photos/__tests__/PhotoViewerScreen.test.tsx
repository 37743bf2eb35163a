import { fireEventAsync, screen } from '@testing-library/react-native';

import { findPropertySummary } from '@/services/properties.service';
import { pressButton } from '@/testing/interactions';
import { createPhotoServer } from '@/testing/photos';
import { renderApp } from '@/testing/renderApp';
import { getPhotoViewerPath } from '@/utils/photos';

async function renderSecondOfThree() {
  const { server, propertyId } = createPhotoServer(3);
  const device = await renderApp(getPhotoViewerPath(propertyId, 'photo-1'), { server });
  await screen.findByText('Photo 2 of 3');
  return { ...device, propertyId };
}

describe('PhotoViewerScreen', () => {
  it('selects the page that is swiped to', async () => {
    await renderSecondOfThree();

    await fireEventAsync.scroll(screen.getByTestId('photo-pager'), {
      nativeEvent: {
        contentOffset: { x: 780, y: 0 },
        contentSize: { width: 1170, height: 600 },
        layoutMeasurement: { width: 390, height: 600 },
      },
    });

    expect(await screen.findByText('Photo 3 of 3')).toBeOnTheScreen();
  });

  it('keeps the new cover selected', async () => {
    const { reader, propertyId } = await renderSecondOfThree();

    await pressButton('Set cover');

    expect(await screen.findByText('Photo 1 of 3')).toBeOnTheScreen();
    expect(await findPropertySummary(reader, propertyId)).toMatchObject({
      cover_photo_id: 'photo-1',
    });
  });

  it('keeps a moved photo selected', async () => {
    await renderSecondOfThree();

    await pressButton('Move right');

    expect(await screen.findByText('Photo 3 of 3')).toBeOnTheScreen();
  });

  it('undoes a delete', async () => {
    await renderSecondOfThree();
    await pressButton('Delete');
    await screen.findByText('Photo 2 of 2');

    await pressButton('Undo');

    expect(await screen.findByText('Photo 2 of 3')).toBeOnTheScreen();
  });

  it('shows an empty state for an unknown property', async () => {
    await renderApp('/photo-viewer');

    expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
  });
});
