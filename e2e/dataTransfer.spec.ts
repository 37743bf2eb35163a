import { readFile } from 'node:fs/promises';

import type { ApiAccount } from './support/ApiAccount';
import { expect, test } from './support/fixtures';
import { PEOPLE_CSV, pickCsv } from './support/imports';
import type { Phone } from './support/Phone';

async function downloadText(phone: Phone, buttonName: string) {
  const download = phone.page.waitForEvent('download');
  await phone.pressButton(buttonName);
  return readFile(await (await download).path(), 'utf8');
}

function insertAnn(admin: ApiAccount) {
  return admin.insertRecord('people', {
    first_name: 'Ann',
    last_name: 'Reed',
    emails: ['ann@example.com'],
    notes: 'Divorcing, needs a quick sale',
    owner_id: admin.memberId,
  });
}

async function openAnn(phone: Phone) {
  await phone.openTab('People');
  await phone.pressButton(/^Ann Reed/);
  await expect(phone.getText('Divorcing, needs a quick sale')).toBeVisible();
}

test('people import with a corrected column, and Undo removes them', async ({
  admin,
  colleague,
  openPhone,
}) => {
  const phone = await openPhone(admin);
  const colleaguePhone = await openPhone(colleague);
  await colleaguePhone.openTab('People');

  await pickCsv(phone, 'Import people', PEOPLE_CSV);
  await phone.pressButton('Write to: Keep in notes');
  await phone.pressControl('radio', 'E-mail');
  await phone.pressButton(/^Default role/);
  await phone.pressControl('radio', 'Vendor');
  await phone.pressButton('Import 2 people');

  await expect(phone.getText('2 people added')).toBeVisible();
  await expect(phone.getText('Row 3 · Mobile: tbc')).toBeVisible();
  await expect(phone.getText('No name')).toBeVisible();
  await expect(phone.getText('Row 5')).toBeVisible();
  await expect(colleaguePhone.getText('Tom Ashby')).toBeVisible();
  expect(await admin.listRecords('people')).toMatchObject([
    { first_name: 'Ann', emails: ['ann@example.com'], roles: ['vendor'] },
    { first_name: 'Tom', notes: 'Mobile: tbc' },
  ]);

  await phone.pressButton('Done');
  await phone.pressButton('Undo Old system.csv');
  await phone.pressButton('Undo import');

  await expect(phone.getText(/Undone · 2 of 2 people removed/)).toBeVisible();
  await expect(colleaguePhone.getText('No people yet')).toBeVisible();
});

test('properties import as lets, with a weekly rent made monthly', async ({ admin, openPhone }) => {
  const phone = await openPhone(admin);

  await pickCsv(
    phone,
    'Import properties',
    'Address;Post Code;Price;Beds\n2 Canal Walk;BA1 5LP;£300 pw;2',
  );
  await phone.pressButton(/^Sale or let/);
  await phone.pressControl('radio', 'To let');
  await phone.pressControl('tab', 'Preview');
  await expect(phone.getText('BA1 5LP · To let · £1,300 pcm · 2 beds')).toBeVisible();
  await phone.pressButton('Import 1 property');

  await expect(phone.getText('1 property added')).toBeVisible();
  expect(await admin.listRecords('properties')).toMatchObject([{ kind: 'let', price: 130_000 }]);
});

test('the people export holds the agency’s people', async ({ admin, openPhone }) => {
  await insertAnn(admin);
  const phone = await openPhone(admin);
  await phone.pressButton('Settings');
  await phone.pressButton(/^Export/);

  expect(await downloadText(phone, 'Export People')).toMatch(/"Ann","Reed",.*"ann@example\.com"/);
});

test('a person’s data file holds the notes about them', async ({ admin, openPhone }) => {
  await insertAnn(admin);
  const phone = await openPhone(admin);
  await openAnn(phone);

  expect(await downloadText(phone, 'Export this person’s data')).toContain('needs a quick sale');
});

test('erasure blanks a second phone and discards its queued edit', async ({
  admin,
  colleague,
  openPhone,
}) => {
  await insertAnn(admin);
  const phone = await openPhone(admin);
  const colleaguePhone = await openPhone(colleague);
  await openAnn(colleaguePhone);
  await colleaguePhone.setOffline(true);
  await colleaguePhone.pressButton('Marketing consent: Not asked');
  await colleaguePhone.pressControl('radio', /^Given/);
  await expect(colleaguePhone.getText(/^Given · /)).toBeVisible();

  await openAnn(phone);
  await phone.pressButton('Erase');
  await phone.pressButton('Erase permanently');
  await expect(phone.getText('Details erased')).toBeVisible();
  await colleaguePhone.setOffline(false);

  await expect(colleaguePhone.getText('Details erased')).toBeVisible();
  await expect(colleaguePhone.getText(/Ann|ann@example|Divorcing/)).toHaveCount(0);
  await colleaguePhone.pressButton('Back');
  await colleaguePhone.pressButton('Settings');
  await expect(colleaguePhone.getText('Up to date')).toBeVisible();
  expect(await admin.listRecords('people')).toMatchObject([
    { first_name: '', emails: [], marketing_consent: 'not_asked' },
  ]);
});
