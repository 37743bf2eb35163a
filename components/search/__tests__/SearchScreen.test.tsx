import { screen } from '@testing-library/react-native';

import { buildDeal, buildPerson, buildProperty, buildTask } from '@/testing/factories';
import { fillField, pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

const person = buildPerson({ last_name: 'Alderton' });
const property = buildProperty();
const tables = {
  people: [person],
  properties: [property],
  deals: [buildDeal({ property_id: property.id, applicant_id: person.id })],
  tasks: [buildTask({ title: 'Order the Alder board' })],
};

describe('SearchScreen', () => {
  it('finds people, properties, deals and tasks together', async () => {
    await renderApp('/search', { tables });

    await fillField('Search everything', 'alder');

    expect(await screen.findByText('Ann Alderton')).toBeOnTheScreen();
    expect(await screen.findByText('£625,000 · BA1 5LP')).toBeOnTheScreen();
    expect(await screen.findByText('£612,000')).toBeOnTheScreen();
    expect(await screen.findByText('Order the Alder board')).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await renderApp('/search', { tables });

    await fillField('Search everything', 'zebra');

    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  });

  it('lists recently opened records until they are cleared', async () => {
    await renderApp('/search', {
      tables,
      preferences: { recentRecords: [{ type: 'person', id: person.id }] },
    });
    await screen.findByText('Ann Alderton');

    await pressButton('Clear list');

    expect(await screen.findByText('Find anything, even offline')).toBeOnTheScreen();
  });
});
