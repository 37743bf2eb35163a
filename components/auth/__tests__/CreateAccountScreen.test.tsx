import { screen } from '@testing-library/react-native';

import { ADMIN_ID } from '@/testing/factories';
import { fillField, pressButton } from '@/testing/interactions';
import { renderSignedOutApp } from '@/testing/renderApp';
import { buildErrorResponse } from '@/testing/server/InMemoryServer';

async function submitAccount(password = 'correct horse battery') {
  await fillField('Your name', 'Priya Shah');
  await fillField('E-mail', 'priya@example.com');
  await fillField('Password', password);
  await pressButton('Create account');
}

describe('CreateAccountScreen', () => {
  it('leads a new account to Create/Join Agency', async () => {
    const { server } = await renderSignedOutApp('/create-account');
    const identity = { ...server.buildIdentity(ADMIN_ID), member: null, agency: null };
    server.routes['POST /auth/register'] = () => ({ status: 200, data: { token: ADMIN_ID } });
    server.routes['GET /me'] = () => ({ status: 200, data: identity });

    await submitAccount();

    expect(await screen.findByText('Welcome, Priya')).toBeOnTheScreen();
  });

  it('refuses a short password without a request', async () => {
    const { server } = await renderSignedOutApp('/create-account');

    await submitAccount('too short');

    expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 10 characters');
    expect(server.requests).toEqual([]);
  });

  it('shows a taken e-mail address as a field error', async () => {
    const { server } = await renderSignedOutApp('/create-account');
    server.routes['POST /auth/register'] = () => buildErrorResponse(409, 'email_taken');

    await submitAccount();

    expect(await screen.findByRole('alert')).toHaveTextContent(/already has an account/);
  });
});
