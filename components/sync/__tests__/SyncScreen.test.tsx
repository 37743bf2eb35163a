import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { buildPerson, buildTask } from '@/testing/factories';
import { pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';
import { buildErrorResponse } from '@/testing/server/InMemoryServer';
import {
  buildGroup,
  buildTaskInsert,
  buildUpdate,
  editAsColleague,
  listServerTitles,
} from '@/testing/sync';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const person = buildPerson({ first_name: 'Owen', last_name: 'Pryce' });
const task = buildTask();
const tables = { people: [person], tasks: [task] };
const editNotes = buildUpdate('people', person.id, { notes: 'After 4 pm only.' });

async function queueConflict({ server, runWrite }, operation = editNotes) {
  await runWrite(operation);
  editAsColleague(server, 'people', person.id, {
    notes: 'Away until 20 January.',
    phones: ['07700 900456'],
  });
}

function renderAfterConflict(path, operation) {
  return renderApp(path, {
    tables,
    async prepare(device) {
      await queueConflict(device, operation);
      await device.runSync();
    },
  });
}

function renderWithUnsentTask(path, response) {
  return renderApp(path, {
    tables,
    async prepare({ server, runWrite }) {
      server.routes['POST /changes'] = () => response;
      await runWrite(buildUpdate('tasks', task.id, { done: true }));
    },
  });
}

function renderWithRejection(errorCode) {
  return renderApp('/people', {
    tables,
    async prepare({ server, runWrite }) {
      server.store.getRejectionCode = () => errorCode;
      await runWrite(editNotes);
    },
  });
}

describe('FailedChangeToasts', () => {
  it('shows the lost edit of a conflict, and copies it', async () => {
    await renderApp('/people', { tables, prepare: queueConflict });
    expect(await screen.findByText('Sync conflict')).toBeOnTheScreen();
    expect(screen.getByText('Owen Pryce · Notes After 4 pm only.')).toBeOnTheScreen();

    await pressButton('Copy');

    expect(await screen.findByText('Copied')).toBeOnTheScreen();
    expect(setStringAsync).toHaveBeenLastCalledWith('After 4 pm only.');
  });

  it('gives the reason for a rejection', async () => {
    await renderWithRejection('permission_denied');

    expect(
      await screen.findByText(/You don’t have permission to make that change/),
    ).toBeOnTheScreen();
  });

  it('does not show the text of a change about an erased person', async () => {
    await renderWithRejection('person_erased');

    expect(await screen.findByText('That person’s details have been erased.')).toBeOnTheScreen();
    expect(screen.queryByText(/After 4 pm only/)).toBeNull();
  });
});

describe('SyncBanner', () => {
  it('leads to both versions of a conflict', async () => {
    await renderAfterConflict('/people');

    await pressButton(/1 change needs your attention/);

    expect(await screen.findByText('Megan’s version was kept')).toBeOnTheScreen();
    expect(screen.getByText('After 4 pm only.')).toBeOnTheScreen();
    expect(screen.getByText('Away until 20 January.')).toBeOnTheScreen();
  });

  it.each([
    ['Offline – changes will sync', { status: null }],
    ['Can’t sync just now', buildErrorResponse(503, 'service_unavailable')],
    ['Update Fanlight to sync', buildErrorResponse(426, 'app_update_required')],
  ])('reads "%s" with the number waiting', async (expectedMessage, response) => {
    await renderWithUnsentTask('/people', response);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await screen.findByText('1 waiting')).toBeOnTheScreen();
  });
});

describe('SyncScreen', () => {
  it("saves the lost notes with Use mine, and keeps the colleague's phone number", async () => {
    const { server } = await renderAfterConflict('/sync');

    await pressButton('Use mine');

    expect(await screen.findByText('Nothing waiting to send')).toBeOnTheScreen();
    expect(server.store.listRecords('people')).toMatchObject([
      { notes: 'After 4 pm only.', phones: ['07700 900456'] },
    ]);
  });

  it('shows a group as one card, and copies all of it', async () => {
    await renderAfterConflict(
      '/sync',
      buildGroup(editNotes, buildUpdate('tasks', task.id, { done: true })),
    );

    await pressButton('Copy');

    expect(await screen.findByText('Copied')).toBeOnTheScreen();
    expect(screen.getAllByText('Sync conflict')).toHaveLength(1);
    expect(setStringAsync).toHaveBeenLastCalledWith(
      'Person · Owen Pryce\nNotes: After 4 pm only.\n\nTask · Collect keys\nDone: Yes',
    );
  });

  it('dismisses a conflict', async () => {
    await renderAfterConflict('/sync');

    await pressButton('Dismiss');

    expect(await screen.findByText('Nothing waiting to send')).toBeOnTheScreen();
  });

  it('restores a dismissed conflict on Undo', async () => {
    await renderAfterConflict('/sync');
    await pressButton('Dismiss');
    await screen.findByText('Nothing waiting to send');

    await pressButton('Undo');

    expect(await screen.findByText('After 4 pm only.')).toBeOnTheScreen();
  });

  it('lists what is waiting', async () => {
    await renderWithUnsentTask('/sync', { status: null });

    expect(await screen.findByText('Task completed')).toBeOnTheScreen();
    expect(screen.getByText('Collect keys · 10:52')).toBeOnTheScreen();
  });

  it('shows the time of the last sync while offline', async () => {
    await renderWithUnsentTask('/sync', { status: null });

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('Last synced today at 10:52')).toBeOnTheScreen();
  });

  it('sends again the work that a restored server lacks', async () => {
    const { server } = await renderApp('/sync', {
      async prepare(device) {
        const restoreBackup = device.server.store.createBackup();
        await device.runWrite(buildGroup(buildTaskInsert('First'), buildTaskInsert('Second')));
        await device.runSync();
        restoreBackup();
        await device.runSync();
      },
    });

    await pressButton('Send it all again');

    expect(await screen.findByText('Nothing waiting to send')).toBeOnTheScreen();
    expect(listServerTitles(server).sort()).toEqual(['First', 'Second']);
  });
});
