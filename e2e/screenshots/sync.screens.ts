import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { SERVER_DIRECTORY } from '@/testing/realServer';

import { captureScreen } from './captureScreen';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

const PHOTO_PATH = path.join(SERVER_DIRECTORY, 'dev', 'demo', 'houses', 'cottage-1.jpg');
const PERSON = { first_name: 'Owen', last_name: 'Pryce', phones: ['07700 900123'] };
const PROPERTY = { address_line: '3 Orchard Cottages', postcode: 'BA2 8QG', kind: 'sale' } as const;

async function addPhoto(phone: Phone) {
  await phone.openTab('Properties');
  await phone.pressButton(/3 Orchard Cottages/);
  await phone.pressButton('Add photo');
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton('Choose from gallery');
  await (await fileChooser).setFiles(PHOTO_PATH);
  // A refused photo leaves the gallery at once.
  await expect(phone.getControl('button', /^Open photo 1 of 1$|^Review$/).first()).toBeVisible();
  await phone.pressButton('Back');
}

function waitUntilToastHides({ page }: Phone) {
  return expect(page.getByRole('status')).toBeHidden();
}

test('a conflict and waiting changes', async ({ admin, colleague, openPhone }) => {
  const person = await colleague.insertRecord('people', PERSON);
  await admin.insertRecord('properties', PROPERTY);
  const phone = await openPhone(admin);
  await phone.setOffline(true);
  await phone.openTab('People');
  await phone.pressButton(/^Owen Pryce/);
  await phone.pressButton('Edit');
  await phone.fillField('Notes', 'Can do viewings after 4 pm only.');
  await phone.pressButton('Save person');
  await colleague.updateRecord('people', person, { notes: 'Away until the 20th.' });
  await phone.setOffline(false);
  await expect(phone.getText('Sync conflict')).toBeVisible();
  await captureScreen(phone, 'sync-conflict-toast');

  await phone.setOffline(true);
  await phone.pressButton('Back');
  await phone.openQuickAdd('Task');
  await phone.fillField('Title', 'Collect keys');
  await phone.pressButton('Save task');
  await addPhoto(phone);
  await phone.pressButton(/^Offline/);
  await waitUntilToastHides(phone);
  await captureScreen(phone, 'sync-conflict');

  await phone.pressButton('Back');
  await phone.pressButton('Settings');
  await phone.pressButton(/^Sign out/);
  await expect(phone.getText('Sign out and lose unsent work?')).toBeVisible();
  await captureScreen(phone, 'sign-out-unsent');
});

test('server failures', async ({ apiUrl, admin, openPhone }) => {
  await admin.insertRecord('people', PERSON);
  await admin.insertRecord('properties', PROPERTY);
  const phone = await openPhone(admin);
  await phone.page.route(`${apiUrl}/properties/*/photos`, (route) =>
    route.fulfill({ status: 422, json: { code: 'invalid_image' } }),
  );
  await addPhoto(phone);
  await phone.pressButton(/needs your attention/);
  await phone.page.route(`${apiUrl}/sync*`, (route) => route.fulfill({ status: 500 }));
  await phone.pressButton('Sync now');
  await expect(phone.getText('Can’t sync just now')).toBeVisible();
  await waitUntilToastHides(phone);
  await captureScreen(phone, 'sync-failing');

  // A new database_epoch makes the device treat the missing person as lost in a restore.
  const restoredEpoch = randomUUID();
  const { data: syncPage } = await admin.api.get('/sync');
  const tables = { ...syncPage.tables, people: [] };
  await phone.page.route(`${apiUrl}/sync*`, (route) =>
    route.fulfill({ json: { ...syncPage, tables, database_epoch: restoredEpoch } }),
  );
  await phone.returnToForeground();
  await expect(phone.getControl('button', 'Send it all again')).toBeVisible();
  await waitUntilToastHides(phone);
  await captureScreen(phone, 'sync-restored');
});

test('nothing waiting', async ({ admin, openPhone }) => {
  const phone = await openPhone(admin);
  await phone.pressButton('Settings');
  await phone.pressButton(/^Sync/);
  await expect(phone.getText('Nothing waiting to send')).toBeVisible();
  await captureScreen(phone, 'sync-empty');
});
