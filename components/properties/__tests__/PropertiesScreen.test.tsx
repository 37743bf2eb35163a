import { screen, waitFor } from '@testing-library/react-native';

import { buildProperty } from '@/testing/factories';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

const tables = {
  properties: [
    buildProperty({ status: 'under_offer', price: 0 }),
    buildProperty({ address_line: 'Flat 6, Weir House', kind: 'let', price: 125_000, bedrooms: 0 }),
  ],
};

describe('PropertiesScreen', () => {
  it('shows the counts, rents, studios and unknown prices', async () => {
    await renderApp('/properties', { tables });

    expect(await screen.findByText('1 available · 1 under offer')).toBeOnTheScreen();
    expect(await screen.findByText('£1,250 pcm')).toBeOnTheScreen();
    expect(screen.getByText('Studio')).toBeOnTheScreen();
    expect(screen.getByText('Price not set')).toBeOnTheScreen();
  });

  it('filters by kind', async () => {
    await renderApp('/properties', { tables });
    await screen.findByText('14 Alder Crescent');

    await pressButton('Sale or let');
    await pressControl('radio', 'To let');

    await waitFor(() => expect(screen.queryByText('14 Alder Crescent')).not.toBeOnTheScreen());
    expect(await screen.findByText('Flat 6, Weir House')).toBeOnTheScreen();
  });

  it('clears a status filter that matches nothing', async () => {
    await renderApp('/properties', { tables });
    await pressControl('radio', 'Withdrawn');

    await pressButton('Clear filters');

    expect(await screen.findByText('14 Alder Crescent')).toBeOnTheScreen();
  });

  it('requires an address and a postcode for a new property', async () => {
    await renderApp('/properties');
    await pressButton('Add a property');

    await pressButton('Save property');

    expect(await screen.findByText('Enter the first line of the address')).toBeOnTheScreen();
    expect(screen.getByText('Enter the postcode')).toBeOnTheScreen();
  });

  it('saves a new property with cleaned values', async () => {
    const { server, runSync } = await renderApp('/properties');
    await pressButton('Add a property');
    await fillField('Address', ' 9  Prior Lane ');
    await fillField('Postcode', 'ba2 8qg');
    await fillField('Asking price', '450k');
    await pressButton('Increase Bedrooms');

    await pressButton('Save property');
    await screen.findByText('Property saved');
    await runSync();

    expect(server.store.listRecords('properties')).toMatchObject([
      {
        address_line: '9 Prior Lane',
        postcode: 'BA2 8QG',
        price: 45_000_000,
        bedrooms: 3,
        notes: null,
      },
    ]);
  });
});
