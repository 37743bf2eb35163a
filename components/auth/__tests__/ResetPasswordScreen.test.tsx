import { screen } from '@testing-library/react-native';

import { TAB_ROLE } from '@/constants/accessibility';
import { ADMIN_ID } from '@/testing/factories';
import { fillField, pressButton } from '@/testing/interactions';
import { renderSignedOutApp } from '@/testing/renderApp';
import { buildErrorResponse, type FakeResponse } from '@/testing/server/InMemoryServer';

async function requestCode(response: FakeResponse = { status: 204 }) {
  const { server } = await renderSignedOutApp('/reset-password?email=priya%40example.com');
  server.routes['POST /auth/password-reset'] = () => response;
  server.routes['POST /auth/password-reset/confirm'] = ({ body }) =>
    body.code === '12345678' && body.email === 'priya@example.com'
      ? { status: 200, data: { token: ADMIN_ID } }
      : buildErrorResponse(400, 'invalid_reset_code');
  await pressButton('Send code');
}

async function submitCode(code: string) {
  await fillField('Code', code);
  await fillField('New password', 'a longer password');
  await pressButton('Save and sign in');
}

describe('ResetPasswordScreen', () => {
  it('signs in with the mailed code and a new password', async () => {
    await requestCode();

    await submitCode('1234 5678');

    expect(await screen.findByRole(TAB_ROLE, { name: 'Diary' })).toBeOnTheScreen();
  });

  it('shows a wrong code as a field error', async () => {
    await requestCode();

    await submitCode('87654321');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'That code is wrong or has expired.',
    );
  });

  it('sends a new code on request', async () => {
    await requestCode();

    await pressButton('Send a new code');

    expect(await screen.findByText('New code sent')).toBeOnTheScreen();
  });

  it('says that mail is not set up on a server without SMTP', async () => {
    await requestCode(buildErrorResponse(503, 'mail_not_configured'));

    expect(await screen.findByText(/^Mail is not set up on this server/)).toBeOnTheScreen();
  });
});
