import { screen, waitFor } from '@testing-library/react-native';

import { buildPerson, COLLEAGUE_ID } from '@/testing/factories';
import { fillField, pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

/** Types the first name "Annie", receives `colleagueFields`, and presses Reload. */
async function reloadAfterColleagueEdit(colleagueFields) {
  const person = buildPerson();
  const { server } = await renderApp(`/person/${person.id}`, { tables: { people: [person] } });
  await pressButton('Edit');
  await fillField('First name', 'Annie');
  server.store.putRecord('people', { ...person, ...colleagueFields, updated_by_id: COLLEAGUE_ID });
  await pressButton('Reload');
  return server;
}

describe('ReloadNotice', () => {
  it('merges edits to different fields', async () => {
    const server = await reloadAfterColleagueEdit({ last_name: 'Read' });

    await pressButton('Save person');

    await waitFor(() =>
      expect(server.store.listRecords('people')).toMatchObject([
        { first_name: 'Annie', last_name: 'Read' },
      ]),
    );
  });

  it('replaces a field that both edited after confirmation', async () => {
    await reloadAfterColleagueEdit({ first_name: 'Anne' });

    await pressButton('Use theirs');

    expect(await screen.findByDisplayValue('Anne')).toBeOnTheScreen();
  });

  it('gives a sync conflict if the user declines the replacement and saves', async () => {
    await reloadAfterColleagueEdit({ first_name: 'Anne' });

    await pressButton('Keep editing');
    await pressButton('Save person');

    expect(await screen.findByText('Sync conflict')).toBeOnTheScreen();
  });
});
