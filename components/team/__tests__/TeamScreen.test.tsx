import { screen, waitFor } from '@testing-library/react-native';
import map from 'lodash/map';

import { readInviteCode } from '@/services/team.service';
import {
  ADMIN_ID,
  buildAppointment,
  buildMember,
  buildPerson,
  buildTask,
  COLLEAGUE_ID,
} from '@/testing/factories';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';
import { buildErrorResponse, InMemoryServer } from '@/testing/server/InMemoryServer';

const PATH = '/settings/team';
const valuer = buildMember({ display_name: 'Rhys Morgan', role: 'valuer' });
const task = buildTask({ title: 'Collect keys' });
const contacts = [
  buildPerson({ first_name: 'Tom', last_name: 'Ashby' }),
  buildPerson({ first_name: 'Owen', last_name: 'Pryce' }),
  buildPerson({ first_name: 'Ann', last_name: 'Reed' }),
];

function createServer() {
  const server = new InMemoryServer({
    members: [valuer],
    people: contacts,
    tasks: [task],
    appointments: [buildAppointment(), buildAppointment({ assignee_id: COLLEAGUE_ID })],
  });
  const updateColleague = (fields: object) => {
    const { member } = server.buildIdentity(COLLEAGUE_ID);
    server.store.putTables({ members: [{ ...member, ...fields }] });
    return { status: 200 };
  };
  server.routes['GET /members'] = () => ({
    status: 200,
    data: [
      { id: ADMIN_ID, last_synced_at: '2027-01-14T10:50:00Z' },
      { id: COLLEAGUE_ID, last_synced_at: '2027-01-13T17:05:00Z' },
      { id: valuer.id, last_synced_at: null },
    ],
  });
  server.routes[`GET /members/${COLLEAGUE_ID}/open-work`] = () => ({
    status: 200,
    data: {
      appointments: { count: 0, first_ids: [] },
      deals: { count: 0, first_ids: [] },
      tasks: { count: 1, first_ids: [task.id] },
      people: { count: 1240, first_ids: map(contacts, 'id') },
    },
  });
  server.routes[`PATCH /members/${COLLEAGUE_ID}`] = ({ body }) => updateColleague(body);
  server.routes[`DELETE /members/${COLLEAGUE_ID}`] = () => updateColleague({ deleted: true });
  server.routes['POST /agencies/invite-code'] = () => ({
    status: 200,
    data: { invite_code: 'W3RT9H' },
  });
  return server;
}

function renderTeam() {
  return renderApp(PATH, { server: createServer() });
}

describe('TeamScreen', () => {
  it('shows a no-permission state to a negotiator', async () => {
    await renderApp(PATH, { memberId: COLLEAGUE_ID });

    expect(await screen.findByText('Only admins can manage the team')).toBeOnTheScreen();
  });

  it('shows when each member last synced', async () => {
    await renderTeam();

    expect(await screen.findByText('Negotiator · synced yesterday at 17:05')).toBeOnTheScreen();
    expect(screen.getByText('Valuer · not signed in')).toBeOnTheScreen();
  });

  it('shows the summary and the last known invite code while offline', async () => {
    await renderApp(PATH, {
      server: createServer(),
      prepare: ({ server }) => Object.assign(server, { isReachable: false }),
    });

    expect(await screen.findByText(/It may have changed since/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Invite code K 7 M P 4 X')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 viewings')).toBeOnTheScreen();
  });

  it('shares the invite code with the agency name', async () => {
    const { dependencies } = await renderTeam();

    await pressButton('Share');

    expect(dependencies.systemLinks.sharedTexts).toEqual([
      expect.stringMatching(/Test Lettings.*K7MP4X$/),
    ]);
  });

  it('shows and stores a regenerated invite code', async () => {
    const { reader } = await renderTeam();
    await pressButton('Regenerate');

    await pressButton('Regenerate code');

    expect(await screen.findByLabelText('Invite code W 3 R T 9 H')).toBeOnTheScreen();
    expect(await readInviteCode(reader)).toBe('W3RT9H');
  });

  it.each([
    [{ status: 204 }, 'Invitation sent'],
    [buildErrorResponse(409, 'invitee_is_member'), 'They’re already in your team.'],
    [buildErrorResponse(503, 'mail_not_configured'), /^Mail is not set up/],
  ])('reports the invitation response %j', async (response, expectedMessage) => {
    const { server } = await renderTeam();
    server.routes['POST /agencies/invitations'] = () => response;
    await pressButton('Invite by e-mail');
    await fillField('Colleague’s e-mail', 'tom@example.com');

    await pressButton('Send invitation');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('shows a changed role in the list', async () => {
    await renderTeam();
    await pressButton(/Megan Cole/);
    await pressButton('Change role');

    await pressControl('radio', /^Admin/);

    await waitFor(() =>
      expect(screen.getByRole('button', { name: /Megan Cole/ })).toHaveTextContent(/Admin/),
    );
  });

  it('refuses to demote the only admin', async () => {
    await renderTeam();
    await pressButton(/Priya Shah/);

    await pressControl('radio', /^Valuer/);

    expect(await screen.findByText(/needs at least one admin/)).toBeOnTheScreen();
  });
});

describe('removing a member', () => {
  async function renderRemovalSheet() {
    const device = await renderTeam();
    await pressButton(/Megan Cole/);
    await pressButton('Remove from team');
    return device;
  }

  it('shows the count and the first records of each kind of open work', async () => {
    await renderRemovalSheet();

    expect(await screen.findByText('Tom Ashby · Owen Pryce · 1,238 more')).toBeOnTheScreen();
    expect(await screen.findByText('Collect keys')).toBeOnTheScreen();
    expect(screen.getByText('1,240 people')).toBeOnTheScreen();
  });

  it('lists the records behind a count', async () => {
    await renderRemovalSheet();

    await pressButton(/^1,240 people/);

    expect(await screen.findByText('Ann Reed')).toBeOnTheScreen();
    expect(screen.getByText('Showing the first 3')).toBeOnTheScreen();
  });

  it('has the admin as the default successor', async () => {
    await renderRemovalSheet();

    expect(
      await screen.findByRole('button', { name: 'Hand over to: Priya Shah (you)' }),
    ).toBeOnTheScreen();
  });

  it('sends the chosen successor', async () => {
    const { server } = await renderRemovalSheet();
    await pressButton(/^Hand over to/);
    await pressControl('radio', /Rhys Morgan/);

    await pressButton('Hand over and remove');

    await screen.findByText('Megan Cole removed');
    expect(server.requests).toContainEqual(
      expect.objectContaining({
        route: `DELETE /members/${COLLEAGUE_ID}`,
        params: { successor_id: valuer.id },
      }),
    );
  });
});
