import { captureScreen } from './captureScreen';
import { ApiAccount } from '../support/ApiAccount';
import { DEMO_ADMIN, expect, test } from '../support/fixtures';

test('sign in and create an account', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.fillField('E-mail', DEMO_ADMIN.email);
  await captureScreen(phone, 'sign-in');

  await phone.pressButton('Create an account');
  await phone.pressButton('Create account');
  await expect(phone.getText('Enter your name')).toBeVisible();
  await captureScreen(phone, 'create-account-errors');

  await phone.pressButton('Sign in');
  await phone.submitCredentials({ email: 'rhys@example.com', password: 'incorrect password' });
  await expect(phone.getControl('button', 'Retry')).toBeVisible();
  await captureScreen(phone, 'sign-in-error');
});

test('reset a password', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.fillField('E-mail', 'rhys.morgan@example.com');
  await phone.pressButton('Forgotten your password?');
  await expect(phone.getText('Reset your password')).toBeVisible();
  await captureScreen(phone, 'reset-password');

  await phone.pressButton('Send code');
  await expect(phone.getText('Check your inbox')).toBeVisible();
  await captureScreen(phone, 'reset-password-code');
});

test('create or join an agency', async ({ apiUrl, openPhone }) => {
  const account = await new ApiAccount(apiUrl).register('Priya Shah');
  const phone = await openPhone();
  await phone.submitCredentials(account);
  await phone.pressControl('radio', 'Join an agency');
  await captureScreen(phone, 'join-agency');

  await phone.pressControl('radio', 'Create an agency');
  await phone.fillField('Agency name', 'Shah & Cole');
  await captureScreen(phone, 'create-agency');

  await phone.pressButton('Create agency');
  await expect(phone.getText('No appointments – tap + to add')).toBeVisible();
  await captureScreen(phone, 'new-agency');

  await phone.pressButton(/^Set up your agency/);
  await captureScreen(phone, 'agency-setup');
});

test('an interrupted first sync', async ({ apiUrl, openPhone }) => {
  const phone = await openPhone();
  await phone.page.route(`${apiUrl}/sync*`, (route) => route.abort('internetdisconnected'));
  await phone.page.route(`${apiUrl}/sync`, (route) =>
    route.continue({ url: `${apiUrl}/sync?limit=400` }),
  );
  await phone.submitCredentials(DEMO_ADMIN);
  await expect(phone.getText(/^Paused/)).toBeVisible();
  await captureScreen(phone, 'first-sync-paused');

  // A route that is never answered keeps the sync in progress.
  await phone.page.route(`${apiUrl}/sync*`, () => {});
  await phone.page.reload();
  await expect(phone.getText(/^400 of/)).toBeVisible();
  await captureScreen(phone, 'first-sync');
});

test('links to nothing', async ({ admin, openPhone }) => {
  const phone = await openPhone(admin);
  await phone.page.goto('/unknown-route');
  await expect(phone.getControl('button', 'Go to the diary')).toBeVisible();
  await captureScreen(phone, 'not-found');

  await phone.page.goto('/person/unknown-id');
  await expect(phone.getControl('button', 'Go back')).toBeVisible();
  await captureScreen(phone, 'person-not-found');
});
