import { captureScreen } from './captureScreen';
import { expect, test } from '../support/fixtures';
import { PEOPLE_CSV, pickCsv } from '../support/imports';

test('an import from review to history', async ({ admin, openPhone }) => {
  const phone = await openPhone(admin);
  await pickCsv(phone, 'Import people', PEOPLE_CSV);
  await expect(phone.getControl('tab', 'Preview')).toBeVisible();
  await captureScreen(phone, 'import-columns');

  await phone.pressButton('Write to: Keep in notes');
  await captureScreen(phone, 'import-column-picker');

  await phone.pressControl('radio', 'E-mail');
  await expect(phone.getControl('button', 'Write to: E-mail')).toBeVisible();
  await phone.pressControl('tab', 'Preview');
  await captureScreen(phone, 'import-preview');

  await phone.pressButton('Import 2 people');
  await expect(phone.getText('2 people added')).toBeVisible();
  await captureScreen(phone, 'import-report');

  await phone.pressButton('Done');
  await expect(phone.getControl('button', 'Undo Old system.csv')).toBeVisible();
  await captureScreen(phone, 'import');

  await phone.setOffline(true);
  await captureScreen(phone, 'import-offline');
});

test('a property import in progress', async ({ apiUrl, admin, openPhone }) => {
  const phone = await openPhone(admin);
  await pickCsv(phone, 'Import properties', 'Address,Postcode,Price\n2 Canal Walk,BA1 5LP,450k');
  await expect(phone.getControl('tab', 'Problems')).toBeVisible();
  await captureScreen(phone, 'import-property-columns');

  await phone.pressControl('tab', 'Problems');
  await captureScreen(phone, 'import-no-problems');

  // A route that is never answered keeps the import in progress.
  await phone.page.route(`${apiUrl}/imports/properties`, () => {});
  await phone.pressButton('Import 1 property');
  await captureScreen(phone, 'import-progress');
});

test('a file that cannot be imported', async ({ admin, openPhone }) => {
  const phone = await openPhone(admin);
  await pickCsv(phone, 'Import people', '%PDF-1.4');
  await expect(phone.getText('Fanlight can’t use that file')).toBeVisible();
  await captureScreen(phone, 'import-refused');
});

test('export', async ({ admin, colleague, openPhone }) => {
  const phone = await openPhone(admin);
  await phone.pressButton('Settings');
  await phone.pressButton(/^Export/);
  await captureScreen(phone, 'export');

  const colleaguePhone = await openPhone(colleague);
  await colleaguePhone.page.goto('/settings/export');
  await expect(colleaguePhone.getText('Only admins can export')).toBeVisible();
  await captureScreen(colleaguePhone, 'export-no-permission');
});

test('consent and erasure', async ({ admin, openPhone }) => {
  await admin.insertRecord('people', { first_name: 'Ann', last_name: 'Reed' });
  const phone = await openPhone(admin);
  await phone.openTab('People');
  await phone.pressButton(/^Ann Reed/);
  await expect(phone.getControl('button', 'Erase')).toBeVisible();
  await captureScreen(phone, 'person-privacy');

  await phone.pressButton('Marketing consent: Not asked');
  await captureScreen(phone, 'marketing-consent');

  await phone.pressButton('Close');
  await phone.pressButton('Erase');
  await captureScreen(phone, 'erase-confirmation');

  await phone.pressButton('Erase permanently');
  await expect(phone.getText('Details erased')).toBeVisible();
  await captureScreen(phone, 'person-after-erasure');
});
