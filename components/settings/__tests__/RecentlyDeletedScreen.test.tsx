import { screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';

import {
  ADMIN_ID,
  buildAppointment,
  buildPerson,
  buildPhoto,
  COLLEAGUE_ID,
} from '@/testing/factories';
import { pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

const PATH = '/settings/recently-deleted';
const DELETED = { deleted: true, deleted_at: '2027-01-13T09:00:00.000Z' };

describe('RecentlyDeletedScreen', () => {
  it('restores a person on the server and empties the list', async () => {
    const { server } = await renderApp(PATH, { tables: { people: [buildPerson(DELETED)] } });

    await pressButton('Restore Ann Reed');

    expect(await screen.findByText('Nothing deleted recently')).toBeOnTheScreen();
    await waitFor(() =>
      expect(server.store.listRecords('people')).toMatchObject([{ deleted: false }]),
    );
  });

  it.each([
    ['its assignee', COLLEAGUE_ID],
    ['an admin', ADMIN_ID],
  ])('lets %s restore an appointment', async (_, memberId) => {
    const appointments = [buildAppointment({ assignee_id: COLLEAGUE_ID, ...DELETED })];

    await renderApp(PATH, { memberId, tables: { appointments } });

    expect(await screen.findByRole('button', { name: 'Restore Viewing' })).toBeOnTheScreen();
  });

  it('tells a negotiator who can restore a colleague’s appointment', async () => {
    await renderApp(PATH, {
      memberId: COLLEAGUE_ID,
      tables: { appointments: [buildAppointment(DELETED)] },
    });

    expect(await screen.findByText(/Only Priya or an admin can restore it/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Restore/ })).toBeNull();
  });

  it('refuses to restore a 21st photo', async () => {
    const photos = [buildPhoto(DELETED), ...times(20, () => buildPhoto())];
    await renderApp(PATH, { tables: { photos } });

    await pressButton('Restore Photo');

    expect(
      await screen.findByText('A property can have up to 20 photos. Delete one, then try again.'),
    ).toBeOnTheScreen();
  });
});
