import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { addThreePhotos } from './support/photos';

async function addProperty(phone: Phone) {
  await phone.openQuickAdd('Property');
  await phone.fillField('Address', '3 Orchard Cottages');
  await phone.fillField('Postcode', 'ba2 8qg');
  await phone.pressButton('Save property');
  await openProperty(phone);
}

async function openProperty(phone: Phone) {
  await phone.openTab('Properties');
  await phone.pressButton(/3 Orchard Cottages/);
}

async function expectCoverImage(phone: Phone) {
  const image = phone.getControl('button', 'Open photo 1 of 3').locator('img').last();
  await expect(image).toBeVisible();
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(480);
}

test('a denied camera shows an explanation with a link to settings', async ({
  admin,
  openPhone,
}) => {
  const phone = await openPhone(admin);
  await phone.page.evaluate(() => localStorage.setItem('fanlight.cameraPermission', 'denied'));
  await addProperty(phone);

  await phone.pressButton('Add photo');
  await phone.pressButton('Take a photo');

  await expect(phone.getControl('alertdialog', 'Camera access is off')).toBeVisible();
  await phone.pressButton('Open settings');
  await expect(phone.getText('System settings for Fanlight')).toBeVisible();
  await expect(phone.getControl('button', 'Add photo')).toBeVisible();
});

test('a property and three photos added offline survive a restart and reach a colleague', async ({
  admin,
  colleague,
  openPhone,
}) => {
  const phone = await openPhone(admin);
  await phone.setOffline(true);
  await addProperty(phone);
  await addThreePhotos(phone);

  await phone.page.reload();
  await expect(phone.getText('3 waiting to upload')).toBeVisible();
  await expectCoverImage(phone);
  await phone.setOffline(false);

  const colleaguePhone = await openPhone(colleague);
  await openProperty(colleaguePhone);
  await expectCoverImage(colleaguePhone);
  expect(await admin.listRecords('photos')).toHaveLength(3);
});

test('a photo once seen shows offline after a restart', async ({ admin, colleague, openPhone }) => {
  const phone = await openPhone(admin);
  await addProperty(phone);
  await addThreePhotos(phone);
  const colleaguePhone = await openPhone(colleague);
  await openProperty(colleaguePhone);
  await expectCoverImage(colleaguePhone);

  await colleaguePhone.setOffline(true);
  await colleaguePhone.page.reload();

  await expectCoverImage(colleaguePhone);
});
