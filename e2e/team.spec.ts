import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

async function openTeam(phone: Phone) {
  await phone.pressButton('Settings');
  await phone.pressButton(/^Team/);
}

async function closeApp({ page }: Phone) {
  await page.route('**/closed', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/closed');
}

/** Searches the files of the preview's database, which is not encrypted in a browser. */
function hasStoredText(phone: Phone, text: string) {
  return phone.page.evaluate(async (searchText) => {
    async function readText(
      handle: FileSystemDirectoryHandle | FileSystemFileHandle,
    ): Promise<string> {
      if (handle instanceof FileSystemFileHandle) {
        return (await handle.getFile()).text();
      }
      const children = await Array.fromAsync(handle.values());
      return (await Promise.all(children.map(readText))).join();
    }
    return (await readText(await navigator.storage.getDirectory())).includes(searchText);
  }, text);
}

test('an account that joins with the copied invite code is listed as a negotiator', async ({
  admin,
  openPhone,
}) => {
  const adminPhone = await openPhone(admin);
  await openTeam(adminPhone);
  await adminPhone.pressButton('Copy');
  await expect(adminPhone.getText('Invite code copied')).toBeVisible();
  const inviteCode = await adminPhone.page.evaluate(() => navigator.clipboard.readText());

  const newPhone = await openPhone();
  await newPhone.pressButton('Create an account');
  await newPhone.fillField('Your name', 'Rhys Morgan');
  await newPhone.fillField('E-mail', `${randomUUID()}@example.com`);
  await newPhone.fillField('Password', 'correct horse battery');
  await newPhone.pressButton('Create account');
  await newPhone.pressControl('radio', 'Join an agency');
  await newPhone.fillField('Invite code', inviteCode.toLowerCase());
  await newPhone.pressButton('Join agency');

  await expect(newPhone.getControl('tab', 'Diary')).toBeVisible();
  await expect(adminPhone.getControl('button', /^Rhys Morgan.*Negotiator/)).toBeVisible();
});

test('a removed member who opens the app online is signed out and their data is cleared', async ({
  admin,
  colleague,
  openPhone,
}) => {
  await colleague.insertRecord('people', { first_name: 'Ann', last_name: 'Reed' });
  const colleaguePhone = await openPhone(colleague);
  await closeApp(colleaguePhone);
  expect(await hasStoredText(colleaguePhone, 'Reed')).toBe(true);
  const adminPhone = await openPhone(admin);
  await openTeam(adminPhone);
  await adminPhone.pressButton(/^Megan Cole/);
  await adminPhone.pressButton('Remove from team');
  await adminPhone.pressButton('Hand over and remove');
  await expect(adminPhone.getText('Megan Cole removed')).toBeVisible();

  await colleaguePhone.page.goto('/');

  await expect(colleaguePhone.getText(/no longer a member of that agency/)).toBeVisible();
  // The token is deleted after the wipe. Reading a file during a write throws NotReadableError.
  await expect
    .poll(() => colleaguePhone.page.evaluate(() => localStorage.getItem('fanlight.session_token')))
    .toBeNull();
  expect(await hasStoredText(colleaguePhone, 'Reed')).toBe(false);
});

test('a member who leaves hands over their work, and the admin sees a new invite code', async ({
  admin,
  colleague,
  openPhone,
}) => {
  await colleague.insertRecord('tasks', { title: 'Collect keys' });
  const adminPhone = await openPhone(admin);
  await openTeam(adminPhone);
  const colleaguePhone = await openPhone(colleague);
  await colleaguePhone.pressButton('Settings');
  await colleaguePhone.pressButton('Leave agency');

  await colleaguePhone.pressButton('Hand over and leave');

  await expect(colleaguePhone.getText(/^You’ve left the agency/)).toBeVisible();
  expect(await admin.listRecords('tasks')).toMatchObject([{ assignee_id: admin.memberId }]);
  const { data: identity } = await admin.api.get('/me');
  expect(identity.agency.invite_code).not.toBe(admin.inviteCode);
  await expect(adminPhone.getControl('img', /^Invite code/)).toHaveText(
    identity.agency.invite_code,
  );
});
