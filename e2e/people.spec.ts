import times from 'lodash/times';

import type { ApiAccount } from './support/ApiAccount';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

/** Inserts "Pat A0" to "Pat Z5". */
function insertAlphabet(admin: ApiAccount) {
  const lastNames = LETTERS.flatMap((letter) => times(6, (index) => `${letter}${index}`));
  return admin.insertRecords(
    'people',
    lastNames.map((lastName) => ({
      first_name: 'Pat',
      last_name: lastName,
      owner_id: admin.memberId,
    })),
  );
}

/** The rail's labels take no pointer events, so Playwright's hit-target check is skipped. */
function hoverRailLetter(phone: Phone, letter: string) {
  return phone.getControl('slider', 'Jump to letter').getByText(letter).hover({ force: true });
}

async function dragRail(phone: Phone, startLetter: string, endLetter: string) {
  await hoverRailLetter(phone, startLetter);
  await phone.page.mouse.down();
  await hoverRailLetter(phone, endLetter);
  await phone.page.mouse.up();
}

async function scrollUntilVisible(phone: Phone, text: string, deltaY: number) {
  await phone.page.mouse.move(150, 500);
  await expect(async () => {
    await phone.page.mouse.wheel(0, deltaY);
    await expect(phone.getText(text)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('a quick-added person is found by part of their number', async ({ admin, openPhone }) => {
  const phone = await openPhone(admin);
  await phone.openTab('People');
  await expect(phone.getText('No people yet')).toBeVisible();

  await phone.openQuickAdd('Person');
  await phone.fillField('First name', 'Ann');
  await phone.fillField('Last name', 'Reed');
  await phone.fillField('Phone', '07700 900123');
  await phone.pressButton('Save person');
  await phone.fillField('Name, phone, e-mail or postcode', '900999');
  await expect(phone.getText('Nothing found')).toBeVisible();
  await phone.fillField('Name, phone, e-mail or postcode', '900123');

  await expect(phone.getText('Ann Reed')).toBeVisible();
});

test('an e-mail without a dot in its domain blocks the save', async ({ admin, openPhone }) => {
  const phone = await openPhone(admin);

  await phone.openQuickAdd('Person');
  await phone.fillField('First name', 'Ann');
  await phone.fillField('E-mail', 'ann@mail');
  await phone.pressButton('Save person');

  await expect(phone.getText('Enter an e-mail address like ann@example.com')).toBeVisible();
  await expect(phone.getControl('dialog', 'New person')).toBeVisible();
  expect(await admin.listRecords('people')).toEqual([]);
});

test('the list scrolls to both ends after a drag on the rail', async ({ admin, openPhone }) => {
  await insertAlphabet(admin);
  const phone = await openPhone(admin);
  await phone.openTab('People');

  await dragRail(phone, 'C', 'R');
  await expect(phone.getText('Pat R0')).toBeInViewport();
  await expect(phone.getText('Pat Q5')).not.toBeInViewport();

  await scrollUntilVisible(phone, 'Pat A0', -1500);
  await scrollUntilVisible(phone, 'Pat Z5', 1500);
});

test('Back from a person returns to the same scroll position', async ({ admin, openPhone }) => {
  await insertAlphabet(admin);
  const phone = await openPhone(admin);
  await phone.openTab('People');
  await scrollUntilVisible(phone, 'Pat D2', 300);
  const card = phone.getControl('button', 'Pat D2');
  await card.hover();
  const expectedBox = await card.boundingBox();

  await card.click();
  await expect(phone.getControl('tab', 'Overview')).toBeVisible();
  await phone.pressButton('Back');

  await expect.poll(() => card.boundingBox()).toEqual(expectedBox);
});

test('search works offline and then lists the opened person', async ({ admin, openPhone }) => {
  await admin.insertRecord('people', { first_name: 'Siân', owner_id: admin.memberId });
  const phone = await openPhone(admin);
  await phone.setOffline(true);

  await phone.pressButton('Search');
  await phone.fillField('Search everything', 'sian');
  await phone.pressButton('Siân');
  await expect(phone.getControl('tab', 'Overview')).toBeVisible();
  await phone.pressButton('Back');
  await phone.pressButton('Clear search');

  await expect(phone.getText('Recently opened')).toBeVisible();
  await expect(phone.getControl('button', 'Siân')).toBeVisible();
});
