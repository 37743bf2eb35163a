import { act, screen, waitFor } from '@testing-library/react-native';

import { ADMIN_ID, buildPerson, COLLEAGUE_ID } from '@/testing/factories';
import { pressButton, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';
import { buildErrorResponse } from '@/testing/server/InMemoryServer';
import { editAsColleague } from '@/testing/sync';

const ANN = buildPerson({
  first_name: 'Ann',
  last_name: 'Reed',
  marketing_consent: 'given',
  marketing_consent_at: '2026-03-02T09:00:00Z',
});
const ERASE_ROUTE = `POST /people/${ANN.id}/erase`;

function renderPerson(memberId = ADMIN_ID) {
  return renderApp(`/person/${ANN.id}`, { tables: { people: [ANN] }, memberId });
}

describe('PersonPrivacySection', () => {
  it('lets any member record a refusal, dated today', async () => {
    await renderPerson(COLLEAGUE_ID);
    await pressButton('Marketing consent: Given · 2 Mar 2026');

    await pressControl('radio', /^Refused/);

    expect(await screen.findByText('Refused · 14 Jan 2027')).toBeOnTheScreen();
  });

  it('restores the previous consent and its date on Undo', async () => {
    await renderPerson();
    await pressButton(/^Marketing consent:/);
    await pressControl('radio', /^Refused/);
    await screen.findByText('Refused · 14 Jan 2027');

    await pressButton('Undo');

    expect(await screen.findByText('Given · 2 Mar 2026')).toBeOnTheScreen();
  });

  it('offers export and erasure only to admins', async () => {
    await renderPerson(COLLEAGUE_ID);

    await screen.findByText('Marketing consent');

    expect(screen.queryByRole('button', { name: /^(Erase|Export)/ })).not.toBeOnTheScreen();
  });

  it('shares the person’s data file', async () => {
    const { dependencies } = await renderPerson();

    await pressButton('Export this person’s data');

    await waitFor(() =>
      expect(dependencies.fileTransfer.sharedDownloads).toMatchObject([
        {
          url: `https://api.example.com/people/${ANN.id}/export`,
          fileName: 'fanlight-personal-data-2027-01-14.html',
        },
      ]),
    );
  });

  it('removes the name from the screen after a confirmed erasure', async () => {
    const { server } = await renderPerson();
    const erasure = { first_name: '', last_name: '', erased_at: '2027-01-14T10:52:00Z' };
    server.routes[ERASE_ROUTE] = () => ({
      status: 200,
      data: editAsColleague(server, 'people', ANN.id, erasure),
    });
    await pressButton('Erase');

    await pressButton('Erase permanently');

    await screen.findByText('Person erased');
    expect(await screen.findByText('Details erased')).toBeOnTheScreen();
    expect(screen.queryByText(/Ann Reed/)).not.toBeOnTheScreen();
  });

  it('sends nothing when the confirmation is cancelled', async () => {
    const { server, runSync } = await renderPerson();
    await pressButton('Erase');

    await pressButton('Cancel');

    await act(runSync);
    expect(server.requests.map(({ route }) => route)).not.toContain(ERASE_ROUTE);
  });

  it('explains that an open deal prevents erasure', async () => {
    const { server } = await renderPerson();
    server.routes[ERASE_ROUTE] = () => buildErrorResponse(409, 'open_deal');
    await pressButton('Erase');

    await pressButton('Erase permanently');

    expect(await screen.findByText(/^They have an open deal/)).toBeOnTheScreen();
  });
});
