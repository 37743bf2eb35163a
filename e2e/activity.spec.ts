import type { ApiAccount } from './support/ApiAccount';
import { expect, NOW, test } from './support/fixtures';
import type { Phone } from './support/Phone';

function insertApplicant(admin: ApiAccount) {
  return admin.insertRecord('people', {
    first_name: 'Ann',
    last_name: 'Reed',
    roles: ['applicant'],
    phones: ['07700 900123'],
    owner_id: admin.memberId,
  });
}

function insertHouse(admin: ApiAccount, addressLine: string, postcode: string) {
  return admin.insertRecord('properties', {
    address_line: addressLine,
    postcode,
    kind: 'sale',
    status: 'available',
    price: 62_500_000,
    bedrooms: 4,
  });
}

async function openApplicant(phone: Phone) {
  await phone.openTab('People');
  await phone.pressButton(/^Ann Reed/);
}

async function addNoteOffline(phone: Phone, text: string) {
  await openApplicant(phone);
  await phone.setOffline(true);
  await phone.pressControl('tab', 'Activity');
  await phone.openQuickAdd('Note');
  await phone.fillField('Note', text);
  await phone.pressButton('Save note');
  await expect(phone.getText('Note saved')).toBeVisible();
}

test('logging a call takes two taps after returning from it', async ({ admin, openPhone }) => {
  const person = await insertApplicant(admin);
  const phone = await openPhone(admin, { now: NOW });
  await openApplicant(phone);
  await phone.pressButton('Call');
  await expect(phone.getText('tel:07700900123')).toBeVisible();
  await phone.returnToForeground();

  await phone.pressControl('radio', 'Spoke');
  await phone.pressButton('Save call');

  await expect(phone.getText(/Last contact today/)).toBeVisible();
  await expect
    .poll(() => admin.listRecords('activities'))
    .toMatchObject([{ type: 'call', call_outcome: 'spoke', person_id: person.id }]);
});

test('two notes written offline on one person both reach both phones', async ({
  admin,
  colleague,
  openPhone,
}) => {
  await insertApplicant(admin);
  const adminPhone = await openPhone(admin);
  const colleaguePhone = await openPhone(colleague);
  await addNoteOffline(adminPhone, 'Mortgage agreed in principle');
  await addNoteOffline(colleaguePhone, 'Away until Monday');

  await adminPhone.setOffline(false);
  await colleaguePhone.setOffline(false);

  const expectedEntries = [
    /Away until Monday.*Megan Cole/,
    /Mortgage agreed in principle.*Priya Shah/,
  ];
  await expect(adminPhone.page.getByTestId('timeline-entry')).toHaveText(expectedEntries);
  await expect(colleaguePhone.page.getByTestId('timeline-entry')).toHaveText(expectedEntries);
});

test('new requirements find a match offline, from which a viewing is booked', async ({
  admin,
  openPhone,
}) => {
  const person = await insertApplicant(admin);
  const property = await insertHouse(admin, '14 Alder Crescent', 'BA14LP');
  await insertHouse(admin, '2 Mill Street', 'BA148JN');
  const phone = await openPhone(admin);
  await openApplicant(phone);
  await phone.setOffline(true);

  await phone.pressButton('Add requirements');
  await phone.pressControl('radio', 'To buy');
  await phone.fillField('Highest price', '650k');
  await phone.fillField('Postcode districts', 'ba1, BA2 bs6');
  await phone.pressButton('Save requirements');
  await phone.pressControl('tab', 'Matches 1');
  await phone.pressButton('Book viewing: 14 Alder Crescent');
  await phone.pressButton('Save appointment');

  await expect(phone.getText('Viewing booked')).toBeVisible();
  await phone.setOffline(false);
  await expect
    .poll(() => admin.listRecords('appointments'))
    .toMatchObject([{ type: 'viewing', property_id: property.id, person_ids: [person.id] }]);
});
