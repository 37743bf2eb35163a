import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { fillField, pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

async function savePerson() {
  await renderApp('/people');
  await pressButton('Add a person');
  await fillField('First name', 'Ann');
  await pressButton('Save person');
  await screen.findByText('Person saved');
}

describe('ToastHost', () => {
  it('queues its message for screen readers', async () => {
    await savePerson();

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      'Person saved',
      { queue: true },
    );
  });

  it('moves to the top when a sheet opens', async () => {
    await savePerson();

    await pressButton('Quick add');

    expect(screen.getByTestId('toastAnimatedContainer')).toHaveStyle({ top: 0 });
  });

  it('returns to the bottom when the sheet closes', async () => {
    await savePerson();
    await pressButton('Quick add');

    await pressButton('Close');

    expect(screen.getByTestId('toastAnimatedContainer')).toHaveStyle({ bottom: 0 });
  });
});
