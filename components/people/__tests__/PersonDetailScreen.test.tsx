import { fireEventAsync, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { buildPerson, buildProperty } from '@/testing/factories';
import { pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const ann = buildPerson({
  phones: ['07700 900123', '01632 960114'],
  emails: ['ann@example.com'],
  notes: 'Prefers mornings',
});

function renderPerson(person = ann) {
  return renderApp(`/person/${person.id}`, {
    tables: { people: [person], properties: [buildProperty({ owner_person_id: person.id })] },
  });
}

describe('PersonDetailScreen', () => {
  it.each([
    ['01632 960114', 'tel:01632960114'],
    ['ann@example.com', 'mailto:ann@example.com'],
    ['E-mail', 'mailto:ann@example.com'],
  ])('opens a link when %s is pressed', async (buttonName, expectedUrl) => {
    const { dependencies } = await renderPerson();

    await pressButton(buttonName);

    expect(dependencies.systemLinks.openedUrls).toEqual([expectedUrl]);
  });

  it('asks which of several numbers to text', async () => {
    const { dependencies } = await renderPerson();

    await pressButton('Text');
    await screen.findByText('Text Ann Reed');
    await pressButton('07700 900123');

    expect(dependencies.systemLinks.openedUrls).toEqual(['sms:07700900123']);
  });

  it('copies a number on a long press', async () => {
    await renderPerson();

    await fireEventAsync(await screen.findByText('07700 900123'), 'longPress');
    await screen.findByText('Phone number copied');

    expect(setStringAsync).toHaveBeenCalledWith('07700 900123');
  });

  it('labels a wrappable e-mail address with its plain text', async () => {
    await renderPerson();

    expect(await screen.findByText('ann\u200b@example\u200b.com')).toHaveAccessibleName(
      'ann@example.com',
    );
  });

  it('copies an e-mail address without its line break characters', async () => {
    await renderPerson();

    await fireEventAsync(await screen.findByLabelText('ann@example.com'), 'longPress');
    await screen.findByText(/^E-mail.* copied$/);

    expect(setStringAsync).toHaveBeenLastCalledWith('ann@example.com');
  });

  it('leaves an e-mail address in selectable notes unchanged', async () => {
    await renderPerson({ ...ann, notes: 'Copy in tom@example.com' });

    expect(await screen.findByText('Copy in tom@example.com')).toBeOnTheScreen();
  });

  it('lists the properties that the person owns', async () => {
    await renderPerson();

    expect(await screen.findByText('14 Alder Crescent')).toBeOnTheScreen();
  });

  it('starts the new property of a landlord as a let', async () => {
    const landlord = buildPerson({ roles: ['landlord'] });
    await renderApp(`/person/${landlord.id}`, { tables: { people: [landlord] } });

    await pressButton('Add their property');

    expect(await screen.findByRole('radio', { name: 'To let', checked: true })).toBeOnTheScreen();
  });

  it('removes one phone and keeps the other details', async () => {
    const { server, runSync } = await renderPerson();

    await pressButton('Edit');
    await pressButton('Remove Phone');
    await pressButton('Save person');
    await screen.findByText('Person saved');
    await runSync();

    expect(server.store.listRecords('people')).toMatchObject([
      { phones: ['01632 960114'], emails: ['ann@example.com'], notes: 'Prefers mornings' },
    ]);
  });

  it('offers no way to change an erased person', async () => {
    await renderPerson(
      buildPerson({ first_name: '', last_name: '', erased_at: '2027-01-05T09:00:00.000Z' }),
    );

    await screen.findByRole('heading', { name: 'Erased contact' });

    expect(screen.queryAllByRole('button', { name: /^(Edit|More actions|Quick add)/ })).toEqual([]);
  });

  it('makes a deleted person editable after Restore', async () => {
    await renderPerson({ ...ann, deleted: true });

    await pressButton('Restore');

    expect(await screen.findByRole('button', { name: 'More actions' })).toBeOnTheScreen();
  });
});
