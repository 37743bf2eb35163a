import { screen } from '@testing-library/react-native';

import { buildPerson, buildProperty } from '@/testing/factories';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { createPhotoServer } from '@/testing/photos';
import { renderApp } from '@/testing/renderApp';
import { buildErrorResponse } from '@/testing/server/InMemoryServer';

const owner = buildPerson({ first_name: 'Iris', last_name: 'Calloway' });

function renderProperty(fields = {}) {
  const property = buildProperty(fields);
  return renderApp(`/property/${property.id}`, {
    tables: { properties: [property], people: [owner] },
  });
}

async function renderGallery(photoCount, photoDeviceState = {}) {
  const { server, propertyId, uploadRoute } = createPhotoServer(photoCount);
  const device = await renderApp(`/property/${propertyId}`, {
    server,
    prepare: ({ dependencies }) => Object.assign(dependencies.photoDevice, photoDeviceState),
  });
  return { ...device, uploadRoute };
}

describe('PropertyDetailScreen', () => {
  it('shows the days listed, the owner and the access notes', async () => {
    await renderProperty({ owner_person_id: owner.id, access_notes: 'Office keys, set 42' });

    expect(await screen.findByLabelText('10 days listed')).toBeOnTheScreen();
    expect(await screen.findByText('Iris Calloway')).toBeOnTheScreen();
    expect(screen.getByText('Office keys, set 42')).toBeOnTheScreen();
  });

  it('explains an owner who has not synced yet', async () => {
    await renderProperty({ owner_person_id: 'unknown' });

    expect(
      await screen.findByText('Their details haven’t reached this phone yet'),
    ).toBeOnTheScreen();
  });

  it('shows an edited price', async () => {
    await renderProperty();
    await pressButton('Edit');
    await fillField('Asking price', '£600,000');

    await pressButton('Save property');

    expect(await screen.findByText('£600,000')).toBeOnTheScreen();
  });

  it('undoes a status change', async () => {
    await renderProperty();
    await pressButton('Status: Available');
    await pressControl('radio', 'Sold');
    await screen.findByRole('button', { name: 'Status: Sold' });

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: 'Status: Available' })).toBeOnTheScreen();
  });

  it('offers Restore instead of editing for a deleted property', async () => {
    await renderProperty({ deleted: true });

    expect(await screen.findByRole('button', { name: 'Restore' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Add photo/ })).toBeNull();
  });

  it('links to the system settings when the camera is denied', async () => {
    const { dependencies } = await renderGallery(0, { isCameraGranted: false });
    await pressButton('Add photo');
    await pressButton('Take a photo');

    await pressButton('Open settings');

    expect(dependencies.systemLinks.openedUrls).toEqual(['app-settings:']);
  });

  it('says how many photos exceeded the limit', async () => {
    await renderGallery(19, { pickedUris: ['a.jpg', 'b.jpg', 'c.jpg'] });
    await pressButton('Add photo');

    await pressButton('Choose from gallery');

    expect(await screen.findByText('2 photos weren’t added')).toBeOnTheScreen();
    expect(await screen.findByText('1 of 20')).toBeOnTheScreen();
  });

  it('adds the photo that was taken while Android had destroyed the activity', async () => {
    const { server, propertyId } = createPhotoServer();

    await renderApp(`/property/${propertyId}`, {
      server,
      prepare({ dependencies }) {
        dependencies.photoDevice.pendingSelection = { propertyId, imageUris: ['a.jpg'] };
      },
    });

    expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
  });

  it('downloads a missing photo after the next sync', async () => {
    const { dependencies, runSync } = await renderGallery(1, { canDownload: false });
    await screen.findByText('This photo hasn’t downloaded yet');
    dependencies.photoDevice.canDownload = true;

    await runSync();

    expect(await screen.findByTestId('photo-full')).toBeOnTheScreen();
  });

  it('reports a refused upload', async () => {
    const { server, uploadRoute } = await renderGallery(0, { pickedUris: ['a.jpg'] });
    server.routes[uploadRoute] = () => buildErrorResponse(409, 'photo_limit');
    await pressButton('Add photo');

    await pressButton('Take a photo');

    expect((await screen.findAllByText('1 photo wasn’t uploaded'))[0]).toBeOnTheScreen();
  });
});
