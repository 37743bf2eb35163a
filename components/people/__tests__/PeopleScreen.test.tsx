import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';

import { buildPerson } from '@/testing/factories';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

const tables = {
  people: [
    buildPerson({ phones: ['07700 900123'] }),
    buildPerson({ first_name: 'Marcus', last_name: 'Bell', roles: ['vendor'] }),
  ],
};

describe('PeopleScreen', () => {
  it('filters by role', async () => {
    await renderApp('/people', { tables });
    await screen.findByText('Ann Reed');

    await pressControl('radio', 'Vendor');

    await waitFor(() => expect(screen.queryByText('Ann Reed')).not.toBeOnTheScreen());
    expect(await screen.findByText('Marcus Bell')).toBeOnTheScreen();
  });

  it('offers to search everyone when a role hides the match', async () => {
    await renderApp('/people', { tables });
    await pressControl('radio', 'Vendor');
    await fillField('Name, phone, e-mail or postcode', 'reed');

    await pressButton('Search everyone');

    expect(await screen.findByText('Ann Reed')).toBeOnTheScreen();
  });

  it('starts a new person with the role of an empty list', async () => {
    await renderApp('/people', { tables });
    await pressControl('radio', 'Tenant');

    await pressButton('Add a person');

    expect(await screen.findByRole('checkbox', { name: 'Tenant' })).toBeChecked();
  });

  it('calls a person from their card', async () => {
    const { dependencies } = await renderApp('/people', { tables });

    await pressButton('Call Ann Reed');

    expect(dependencies.systemLinks.openedUrls).toEqual(['tel:07700900123']);
  });

  it('jumps past unloaded people when a screen reader adjusts the rail', async () => {
    const people = [...times(100, () => buildPerson({ last_name: 'Anand' })), ...tables.people];
    await renderApp('/people', { tables: { people } });

    await fireEventAsync(await screen.findByLabelText('Jump to letter'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(await screen.findByText('Marcus Bell')).toBeOnTheScreen();
  });
});
