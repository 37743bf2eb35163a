import { screen } from '@testing-library/react-native';

import { TAB_ROLE } from '@/constants/accessibility';
import { fillField, pressButton } from '@/testing/interactions';
import { renderSignedOutApp } from '@/testing/renderApp';

async function submitCredentials(email: string) {
  await fillField('E-mail', email);
  await fillField('Password', 'correct horse battery');
  await pressButton('Sign in');
}

describe('SignInScreen', () => {
  it('opens the Diary after a successful sign-in', async () => {
    await renderSignedOutApp('/');

    await submitCredentials('priya@example.com');

    expect(await screen.findByRole(TAB_ROLE, { name: 'Diary', selected: true })).toBeOnTheScreen();
  });

  it('shows a toast for wrong credentials', async () => {
    await renderSignedOutApp('/');

    await submitCredentials('nobody@example.com');

    expect(await screen.findByText('That e-mail and password don’t match.')).toBeOnTheScreen();
  });

  it('signs in from the Retry of a network error toast', async () => {
    const { server } = await renderSignedOutApp('/');
    server.interceptOnce('POST /auth/login', () => ({ status: null }));
    await submitCredentials('priya@example.com');

    await pressButton('Retry');

    expect(await screen.findByRole(TAB_ROLE, { name: 'Diary' })).toBeOnTheScreen();
  });

  it('passes the typed e-mail to Create account', async () => {
    await renderSignedOutApp('/');
    await fillField('E-mail', 'nia+work@example.com');

    await pressButton('Create an account');

    await screen.findByLabelText('Your name');
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('nia+work@example.com');
  });

  it('shows a field error for a blank e-mail', async () => {
    await renderSignedOutApp('/');

    await submitCredentials('  ');

    expect(await screen.findByText('Enter your e-mail address')).toBeOnTheScreen();
  });
});
