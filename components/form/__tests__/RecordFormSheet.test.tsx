import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

async function startNewPerson() {
  const device = await renderApp('/people');
  await pressButton('Quick add');
  await pressButton('Person');
  await fillField('First name', 'Ann');
  return device;
}

describe('RecordFormSheet', () => {
  it('saves once on a double tap', async () => {
    const { server, runSync } = await startNewPerson();
    const saveButton = screen.getByRole('button', { name: 'Save person' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await screen.findByText('Person saved');
    await runSync();

    expect(server.store.listRecords('people')).toHaveLength(1);
  });

  it('keeps the typed text when the user declines to discard it', async () => {
    await startNewPerson();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('First name')).toHaveDisplayValue('Ann');
  });
});
