import { expect, NOW, test } from './support/fixtures';
import type { Phone } from './support/Phone';

const PERSON = {
  first_name: 'Owen',
  last_name: 'Pryce',
  phones: ['07700 900123'],
  notes: 'Prefers mornings.',
};

async function openPerson(phone: Phone) {
  await phone.openTab('People');
  await phone.getText('Owen Pryce').click();
}

async function startEditingNotes(phone: Phone) {
  await openPerson(phone);
  await phone.pressButton('Edit');
  await phone.fillField('Notes', 'After 4 pm only.');
}

test('a task added and a person edited offline reach another phone after reconnecting', async ({
  admin,
  openPhone,
}) => {
  await admin.insertRecord('people', PERSON);
  const [phone, otherPhone] = await Promise.all([
    openPhone(admin, { now: NOW }),
    openPhone(admin, { now: NOW }),
  ]);

  await phone.setOffline(true);
  await phone.openQuickAdd('Task');
  await phone.fillField('Title', 'Collect keys');
  await phone.pressControl('radio', 'Today');
  await phone.pressButton('Save task');
  await startEditingNotes(phone);
  await phone.pressButton('Save person');
  await expect(phone.getText('Offline – changes will sync')).toBeVisible();
  await expect(phone.getText('2 waiting')).toBeVisible();
  await phone.setOffline(false);

  await otherPhone.openTab('Tasks');
  await expect(otherPhone.getText('Collect keys')).toBeVisible();
  await openPerson(otherPhone);
  await expect(otherPhone.getText('After 4 pm only.')).toBeVisible();
  await expect(phone.getText('Offline – changes will sync')).toBeHidden();
});

test("a conflict's notes can be copied, and Use mine keeps the colleague's number", async ({
  admin,
  colleague,
  openPhone,
}) => {
  const person = await colleague.insertRecord('people', PERSON);
  const phone = await openPhone(admin);
  await phone.setOffline(true);
  await startEditingNotes(phone);
  await phone.pressButton('Save person');
  await colleague.updateRecord('people', person, { phones: ['07700 900456'] });

  await phone.setOffline(false);
  await expect(phone.getText('Sync conflict')).toBeVisible();
  await phone.pressButton('Copy');
  await expect(phone.getText('Prefers mornings.')).toBeVisible();
  await expect
    .poll(() => phone.page.evaluate(() => navigator.clipboard.readText()))
    .toBe('After 4 pm only.');

  await phone.pressButton(/1 change needs your attention/);
  await phone.pressButton('Use mine');

  await expect(phone.getText('Nothing waiting to send')).toBeVisible();
  expect(await colleague.listRecords('people')).toMatchObject([
    { notes: 'After 4 pm only.', phones: ['07700 900456'] },
  ]);
});

test("Reload brings a colleague's change into an open form, and keeps the typed notes", async ({
  admin,
  colleague,
  openPhone,
}) => {
  const person = await colleague.insertRecord('people', PERSON);
  const phone = await openPhone(admin);
  await startEditingNotes(phone);

  await colleague.updateRecord('people', person, { last_name: 'Price' });
  await expect(phone.getText('Megan has changed this since you opened it.')).toBeVisible();
  await phone.pressButton('Reload');
  await expect(phone.getControl('textbox', 'Last name')).toHaveValue('Price');
  await phone.pressButton('Save person');

  await expect
    .poll(() => colleague.listRecords('people'))
    .toMatchObject([{ last_name: 'Price', notes: 'After 4 pm only.' }]);
});
