import { captureScreen } from './captureScreen';
import { ApiAccount } from '../support/ApiAccount';
import { expect, test } from '../support/fixtures';

test('signed-out screens', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.fillField('E-mail', 'priya@example.com');
  await captureScreen(phone, 'sign-in');

  await phone.pressButton('Create an account');
  await phone.pressButton('Create account');
  await expect(phone.getText('Enter your name')).toBeVisible();
  await captureScreen(phone, 'create-account-errors');
});

test('create or join an agency', async ({ apiUrl, openPhone }) => {
  const account = await new ApiAccount(apiUrl).register('Priya Shah');
  const phone = await openPhone();
  await phone.submitCredentials(account);
  await phone.fillField('Agency name', 'Shah & Cole');
  await captureScreen(phone, 'create-agency');

  await phone.pressControl('radio', 'Join an agency');
  await captureScreen(phone, 'join-agency');
});
