import { captureScreen } from './captureScreen';
import { getDemoNow } from './demoTime';
import { DEMO_ADMIN, expect, test } from '../support/fixtures';
import { addThreePhotos } from '../support/photos';

test('properties of the demo agency', async ({ openPhone }) => {
  const phone = await openPhone(DEMO_ADMIN, { now: getDemoNow() });
  await phone.openTab('Properties');
  await expect(phone.page.getByTestId('photo-thumbnail').nth(2)).toBeVisible();
  await captureScreen(phone, 'properties');

  await phone.fillField('Address or postcode', 'zzz');
  await expect(phone.page.getByTestId('photo-thumbnail')).toHaveCount(0);
  await captureScreen(phone, 'properties-no-results');

  await phone.fillField('Address or postcode', 'alder');
  await phone.pressButton(/14 Alder Crescent/);
  await expect(phone.page.getByTestId('photo-full').first()).toBeVisible();
  await captureScreen(phone, 'property-detail');

  await phone.pressButton('More actions');
  await expect(phone.getText('Arrange photos')).toBeInViewport();
  await captureScreen(phone, 'property-menu');
  await phone.pressButton('Close');

  await phone.pressButton('Open photo 1 of 3');
  await expect(phone.getText('Photo 1 of 3')).toBeVisible();
  await captureScreen(phone, 'photo-viewer');
  await phone.pressButton('Back');

  await phone
    .getControl('heading', 'Offers')
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await captureScreen(phone, 'property-offers');

  await phone.pressControl('tab', 'Activity');
  await expect(phone.page.getByTestId('timeline-entry').first()).toBeVisible();
  await captureScreen(phone, 'property-activity');

  await phone.setOffline(true);
  await phone.pressControl('tab', /^Matches/);
  await expect(phone.getControl('button', /^Book viewing/).first()).toBeVisible();
  await captureScreen(phone, 'property-matches-offline');

  await phone.pressButton('Edit');
  await expect(phone.getText('Edit property')).toBeInViewport();
  await captureScreen(phone, 'property-form');
});

test('a first property and its photos', async ({ admin, apiUrl, openPhone }) => {
  const phone = await openPhone(admin);
  await phone.openTab('Properties');
  await expect(phone.getText('No properties yet')).toBeVisible();
  await captureScreen(phone, 'properties-empty');

  await phone.pressButton('Add a property');
  await phone.pressControl('radio', 'To let');
  await phone.pressButton('Save property');
  await expect(phone.getText('Enter the postcode')).toBeVisible();
  await captureScreen(phone, 'property-form-errors');

  await phone.fillField('Address', '3 Orchard Cottages');
  await phone.fillField('Postcode', 'ba2 8qg');
  await phone.pressButton('Save property');
  await phone.pressButton(/3 Orchard Cottages/);
  await expect(phone.getText('viewings')).toBeVisible();
  await captureScreen(phone, 'property-detail-new');

  await phone.pressButton('Status: Draft');
  await expect(phone.getText('Withdrawn').last()).toBeInViewport();
  await captureScreen(phone, 'property-status');
  await phone.pressControl('radio', 'Draft');

  await phone.page.evaluate(() => localStorage.setItem('fanlight.cameraPermission', 'denied'));
  await phone.pressButton('Add photo');
  await expect(phone.getText('Take a photo')).toBeInViewport();
  await captureScreen(phone, 'add-photos');

  await phone.pressButton('Take a photo');
  await expect(phone.getText('Camera access is off')).toBeVisible();
  await captureScreen(phone, 'camera-denied');
  await phone.pressButton('Not now');

  await phone.setOffline(true);
  await addThreePhotos(phone);
  await captureScreen(phone, 'photos-waiting');

  await phone.page.route(`${apiUrl}/properties/*/photos`, (route) =>
    route.fulfill({ status: 409, json: { code: 'photo_limit', detail: 'photo_count=20' } }),
  );
  await phone.setOffline(false);
  await expect(phone.getText('No photos yet – tap to add')).toBeVisible();
  await phone.getControl('button', 'Review').first().click();
  await expect(phone.getText('Upload again')).toBeVisible();
  await captureScreen(phone, 'photos-refused');
});

test('particulars whose photos are not on the phone', async ({ openPhone }) => {
  const phone = await openPhone(DEMO_ADMIN, { now: getDemoNow() });
  await phone.setOffline(true);
  await phone.openTab('Properties');
  await phone.fillField('Address or postcode', 'alder');
  await phone.pressButton(/14 Alder Crescent/);
  await phone.pressButton('Share');
  await expect(phone.getText('Share anyway')).toBeVisible();
  await captureScreen(phone, 'particulars-photos-missing');
});
