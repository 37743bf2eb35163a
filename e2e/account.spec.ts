import type { ApiAccount } from './support/ApiAccount';
import { expect, test } from './support/fixtures';

const NEW_PASSWORD = 'a longer password';

async function findResetCode({ api, email }: ApiAccount): Promise<string | undefined> {
  const { data: mails } = await api.get('/dev/mail', { params: { to: email } });
  return mails.at(-1)?.text.match(/\d{4} ?\d{4}/)[0];
}

async function getSignInStatus({ api, email }: ApiAccount, password: string) {
  return (await api.post('/auth/login', { email, password }, { validateStatus: null })).status;
}

test('a forgotten password is reset with the mailed code', async ({ admin, openPhone }) => {
  const phone = await openPhone();
  await phone.fillField('E-mail', admin.email);
  await phone.pressButton('Forgotten your password?');
  await phone.pressButton('Send code');
  await expect.poll(() => findResetCode(admin)).toBeDefined();

  await phone.fillField('Code', (await findResetCode(admin))!);
  await phone.fillField('New password', NEW_PASSWORD);
  await phone.pressButton('Save and sign in');

  await expect(phone.getControl('tab', 'Diary')).toBeVisible();
  expect(await getSignInStatus(admin, admin.password)).toBe(401);
  expect(await getSignInStatus(admin, NEW_PASSWORD)).toBe(200);
});

test('a password change signs out only the other phone', async ({ admin, openPhone }) => {
  const otherPhone = await openPhone(admin);
  const phone = await openPhone(admin);
  await phone.pressButton('Settings');
  await phone.pressButton('Change password');
  await phone.fillField('Current password', admin.password);
  await phone.fillField('New password', NEW_PASSWORD);

  await phone.pressButton('Save password');

  await expect(otherPhone.getText(/^Please sign in again/)).toBeVisible();
  await phone.pressButton('Signed-in devices');
  await expect(phone.getText('Browser preview')).toHaveCount(1);
});

test('a lost phone is signed out from another', async ({ admin, openPhone }) => {
  const lostPhone = await openPhone(admin);
  const phone = await openPhone(admin);
  await phone.pressButton('Settings');
  await phone.pressButton('Signed-in devices');
  await phone.pressButton('Sign out Browser preview');

  await phone.pressButton('Sign out and wipe');

  await expect(lostPhone.getText(/signed out from another device/)).toBeVisible();
});

test('the only member deletes their account and the agency', async ({ admin, openPhone }) => {
  const phone = await openPhone(admin);
  await phone.pressButton('Settings');
  await phone.pressButton('Delete account');
  await phone.fillField('Your password', admin.password);
  await phone.pressButton('Delete my account');

  await phone.pressButton('Delete account and agency');

  await expect(phone.getText('Your account has been deleted.')).toBeVisible();
  expect(await getSignInStatus(admin, admin.password)).toBe(401);
});
