import { screen, waitFor } from '@testing-library/react-native';

import { buildProperty } from '@/testing/factories';
import { fillField, pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

describe('AgencySetupBanner', () => {
  it('leads an admin to the invite code', async () => {
    await renderApp('/');

    await pressButton(/^Set up your agency/);
    await pressButton(/^Invite your colleagues/);

    expect(await screen.findByLabelText('Invite code K 7 M P 4 X')).toBeOnTheScreen();
  });

  it('disappears once the agency has a property and a person', async () => {
    await renderApp('/', { tables: { properties: [buildProperty()] } });
    await pressButton(/^Set up your agency/);
    await pressButton(/^Add your first person/);
    await fillField('First name', 'Ann');

    await pressButton('Save person');

    await screen.findByText('Person saved');
    await waitFor(() => expect(screen.queryByText('Next steps')).not.toBeOnTheScreen());
  });
});
