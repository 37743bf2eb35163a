import { screen } from '@testing-library/react-native';

import { TAB_ROLE } from '@/constants/accessibility';
import { ADMIN_ID } from '@/testing/factories';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { renderSignedOutApp } from '@/testing/renderApp';
import { buildErrorResponse, type FakeResponse } from '@/testing/server/InMemoryServer';

async function renderChooseAgency(route: string, response: FakeResponse) {
  const { server, runtime } = await renderSignedOutApp('/');
  server.routes[route] = () => response;
  const identity = { ...server.buildIdentity(ADMIN_ID), member: null, agency: null };
  await runtime.sessionManager.startSession(ADMIN_ID, identity);
  return server;
}

async function submitAgencyName(name: string) {
  await fillField('Agency name', name);
  await pressButton('Create agency');
}

async function submitInviteCode(code: string) {
  await pressControl('radio', 'Join an agency');
  await fillField('Invite code', code);
  await pressButton('Join agency');
}

describe('ChooseAgencyScreen', () => {
  it.each([
    ['succeeds', { status: 200 }],
    ['already succeeded with its response lost', buildErrorResponse(409, 'already_member')],
  ])('opens the Diary when creating an agency %s', async (_, response) => {
    await renderChooseAgency('POST /agencies', response);

    await submitAgencyName('Test Lettings');

    expect(await screen.findByRole(TAB_ROLE, { name: 'Diary' })).toBeOnTheScreen();
  });

  it('refuses an agency name of one character', async () => {
    await renderChooseAgency('POST /agencies', { status: 200 });

    await submitAgencyName(' T ');

    expect(await screen.findByRole('alert')).toHaveTextContent('Use 2 to 80 characters');
  });

  it('joins with a code typed in lower case with spaces', async () => {
    const server = await renderChooseAgency('POST /agencies/join', { status: 200 });

    await submitInviteCode(' k7m p4x ');

    await screen.findByRole(TAB_ROLE, { name: 'Diary' });
    expect(server.requests[0].body).toEqual({ invite_code: 'K7MP4X' });
  });

  it('shows a wrong invite code as a field error', async () => {
    await renderChooseAgency('POST /agencies/join', buildErrorResponse(404, 'invalid_invite_code'));

    await submitInviteCode('AAAAAA');

    expect(await screen.findByRole('alert')).toHaveTextContent(/invite code isn’t right/);
  });

  it('deletes an account that has no agency', async () => {
    await renderChooseAgency('POST /me/deletion', { status: 204 });
    await pressButton('Delete account');
    await fillField('Your password', 'correct horse battery');

    await pressButton('Delete my account');

    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  });
});
