import { screen } from '@testing-library/react-native';

import { TAB_ROLE } from '@/constants/accessibility';
import { buildAppointment, buildPerson, buildProperty } from '@/testing/factories';
import { pressButton, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

const property = buildProperty();
const applicant = buildPerson({
  requirement_kind: 'sale',
  max_price: 60_000_000,
  marketing_consent: 'refused',
});
const TABLES = {
  people: [applicant],
  properties: [property],
  appointments: [
    buildAppointment({ status: 'attended', property_id: property.id, person_ids: [applicant.id] }),
  ],
};

describe('PropertyMatches', () => {
  it('marks a near miss who has viewed and has refused marketing', async () => {
    await renderApp(`/property/${property.id}`, { tables: TABLES });

    await pressControl(TAB_ROLE, 'Matches 1');

    expect(await screen.findByText('£25,000 over budget')).toBeOnTheScreen();
    expect(screen.getByText('Near misses')).toBeOnTheScreen();
    expect(screen.getByText('Already viewed')).toBeOnTheScreen();
    expect(screen.getByText('Refused marketing')).toBeOnTheScreen();
  });

  it('asks for a price if the property has none', async () => {
    await renderApp(`/property/${property.id}`, {
      tables: { ...TABLES, properties: [{ ...property, price: 0 }] },
    });

    await pressControl(TAB_ROLE, 'Matches');

    expect(await screen.findByRole('button', { name: 'Set the price' })).toBeOnTheScreen();
  });
});

describe('PersonMatches', () => {
  it('warns that the person has refused marketing', async () => {
    await renderApp(`/person/${applicant.id}`, { tables: TABLES });

    await pressControl(TAB_ROLE, 'Matches 1');

    expect(await screen.findByText(/They’ve refused marketing/)).toBeOnTheScreen();
  });

  it('has no matches after Stop looking', async () => {
    await renderApp(`/person/${applicant.id}`, { tables: TABLES });

    await pressButton('Edit requirements');
    await pressButton('Stop looking');
    await pressControl(TAB_ROLE, 'Matches');

    expect(await screen.findByText('What are they looking for?')).toBeOnTheScreen();
  });
});
