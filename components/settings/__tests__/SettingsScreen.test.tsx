import { screen, waitFor } from '@testing-library/react-native';

import { countRows } from '@/services/database/queries';
import { failedChanges, members, photoUploads } from '@/services/database/schema';
import { ADMIN_ID, buildMember, COLLEAGUE_ID } from '@/testing/factories';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';
import { buildErrorResponse, InMemoryServer } from '@/testing/server/InMemoryServer';

const PASSWORD = 'correct horse battery';
const SOLE_MEMBER_TABLES = { members: [buildMember({ id: COLLEAGUE_ID, deleted: true })] };

const NO_RECORDS = { count: 0, first_ids: [] };

async function renderSettings(options: Parameters<typeof renderApp>[1] = {}) {
  const device = await renderApp('/settings', options);
  Object.assign(device.server.routes, {
    'POST /me/password': () => ({ status: 204 }),
    'POST /me/deletion': () => ({ status: 204 }),
    'DELETE /me/membership': () => ({ status: 204 }),
    [`GET /members/${COLLEAGUE_ID}/open-work`]: () => ({
      status: 200,
      data: { appointments: NO_RECORDS, deals: NO_RECORDS, tasks: NO_RECORDS, people: NO_RECORDS },
    }),
  });
  return device;
}

function findRequest(server: InMemoryServer, route: string) {
  return server.requests.find((request) => request.route === route);
}

async function saveProfile(label: string, text: string) {
  await pressButton(/^Profile/);
  await fillField(label, text);
  await pressButton('Save profile');
}

async function submitPasswordChange() {
  await pressButton('Change password');
  await fillField('Current password', PASSWORD);
  await fillField('New password', 'a longer password');
  await pressButton('Save password');
}

async function submitAccountDeletion() {
  await pressButton('Delete account');
  await fillField('Your password', PASSWORD);
  await pressButton('Delete my account');
}

describe('SettingsScreen', () => {
  it('does not offer Team to a negotiator', async () => {
    await renderSettings({ memberId: COLLEAGUE_ID });

    await screen.findByText('Negotiator · Test Lettings');
    expect(screen.queryByText('Team')).toBeNull();
  });

  it('syncs a changed name', async () => {
    const { server } = await renderSettings();

    await saveProfile('Your name', ' Priya  Patel ');

    await waitFor(() =>
      expect(server.buildIdentity(ADMIN_ID).member.display_name).toBe('Priya Patel'),
    );
  });

  it('refuses a phone number with too few digits', async () => {
    await renderSettings();

    await saveProfile('Phone', '0770');

    expect(await screen.findByRole('alert')).toHaveTextContent(/7 to 15 digits/);
  });

  it('stores the chosen appearance', async () => {
    const { runtime } = await renderSettings();
    await pressButton(/^Appearance/);

    await pressControl('radio', 'Dark');

    expect(runtime.preferences.state.getState().appearance).toBe('dark');
  });
});

describe('changing the password', () => {
  it('sends both passwords', async () => {
    const { server } = await renderSettings();

    await submitPasswordChange();

    await screen.findByText('Password changed');
    expect(findRequest(server, 'POST /me/password')?.body).toEqual({
      current_password: 'correct horse battery',
      new_password: 'a longer password',
    });
  });

  it.each([
    [buildErrorResponse(403, 'wrong_password'), 'That password isn’t right.'],
    [{ status: null }, 'Can’t reach Fanlight. Check your signal and try again.'],
  ])('keeps the form after the response %j', async (response, expectedMessage) => {
    const { server } = await renderSettings();
    server.routes['POST /me/password'] = () => response;

    await submitPasswordChange();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('a longer password');
  });
});

describe('signing out', () => {
  it('wipes the device after a confirmation', async () => {
    const { reader } = await renderSettings();
    await pressButton(/^Sign out/);
    await screen.findByText('Sign out?');

    await pressButton('Sign out');

    await screen.findByRole('button', { name: 'Sign in' });
    await waitFor(async () => expect(await countRows(reader, members)).toBe(0));
  });

  it('warns about unsent and failed changes and photos', async () => {
    const { server, session } = await renderSettings();
    server.isReachable = false;
    await saveProfile('Your name', 'Priya Patel');
    const createdAt = '2027-01-14T09:00:00Z';
    const upload = { property_id: 'property', position: 0, created_at: createdAt };
    await session.database.runTransaction(async (transaction) => {
      await transaction.insert(photoUploads).values([
        { ...upload, id: 'first', error_code: 'photo_limit' },
        { ...upload, id: 'second', error_code: 'photo_limit' },
        { ...upload, id: 'third' },
        { ...upload, id: 'fourth', deleted: true },
      ]);
      await transaction.insert(failedChanges).values({
        id: 'change',
        group_id: 'group',
        table: 'tasks',
        record_id: 'task',
        op: 'update',
        payload: {},
        created_at: createdAt,
        error_code: 'conflict',
      });
    });

    await pressButton(/^Sign out/);

    expect(await screen.findByText(/will be lost/)).toHaveTextContent(
      'This work is only on this phone, and will be lost: • 1 change waiting to send ' +
        '• 1 photo waiting to send • 1 change that wasn’t saved • 2 photos that weren’t saved',
    );
  });

  it('is offered while the first sync cannot finish', async () => {
    const server = new InMemoryServer();
    server.isReachable = false;
    await renderApp('/', { server, isSynced: false });
    await pressButton('Sign out');
    await screen.findByText('Sign out?');

    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('leaving the agency', () => {
  it('hands the open work to the admin and wipes the device', async () => {
    const { server, reader } = await renderSettings({ memberId: COLLEAGUE_ID });
    await pressButton('Leave agency');

    await pressButton('Hand over and leave');

    await screen.findByText(/^You’ve left the agency/);
    expect(findRequest(server, 'DELETE /me/membership')?.params).toEqual({
      successor_id: ADMIN_ID,
    });
    expect(await countRows(reader, members)).toBe(0);
  });

  it('says when there is no open work', async () => {
    await renderSettings({ memberId: COLLEAGUE_ID });

    await pressButton('Leave agency');

    expect(await screen.findByText('There’s no open work to hand over.')).toBeOnTheScreen();
  });

  it('wipes the device when an earlier attempt already succeeded', async () => {
    const { server } = await renderSettings({ memberId: COLLEAGUE_ID });
    server.routes['DELETE /me/membership'] = () => buildErrorResponse(403, 'member_removed');
    await pressButton('Leave agency');

    await pressButton('Hand over and leave');

    expect(await screen.findByText(/its data has been removed from this phone/)).toBeOnTheScreen();
  });

  it.each(['Leave agency', 'Delete account'])('%s warns about an unsent change', async (label) => {
    const { server } = await renderSettings({ memberId: COLLEAGUE_ID });
    server.isReachable = false;
    await saveProfile('Your name', 'Megan Hale');

    await pressButton(label);

    expect(await screen.findByText(/1 change waiting to send/)).toBeOnTheScreen();
  });

  it.each(['Leave agency', 'Delete account'])('%s is refused for the only admin', async (label) => {
    await renderSettings();

    await pressButton(label);

    expect(await screen.findByText('You’re the only admin')).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  it('does not set delete_agency for a member who has colleagues', async () => {
    const { server } = await renderSettings({ memberId: COLLEAGUE_ID });

    await submitAccountDeletion();

    await screen.findByText('Your account has been deleted.');
    expect(findRequest(server, 'POST /me/deletion')?.body).toEqual({
      password: 'correct horse battery',
      successor_id: ADMIN_ID,
      delete_agency: false,
    });
  });

  it('sets delete_agency after the only member confirms', async () => {
    const { server } = await renderSettings({ tables: SOLE_MEMBER_TABLES });
    await submitAccountDeletion();

    await pressButton('Delete account and agency');

    await screen.findByText('Your account has been deleted.');
    expect(findRequest(server, 'POST /me/deletion')?.body.delete_agency).toBe(true);
  });

  it('sends nothing after the only member cancels', async () => {
    const { server } = await renderSettings({ tables: SOLE_MEMBER_TABLES });
    await submitAccountDeletion();

    await pressButton('Cancel');

    await screen.findByRole('button', { name: 'Delete my account', busy: false });
    expect(findRequest(server, 'POST /me/deletion')).toBeUndefined();
  });
});
