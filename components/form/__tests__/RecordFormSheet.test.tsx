import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView, View } from 'react-native';

import { fillField, pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

async function startNewPerson() {
  const device = await renderApp('/people');
  await pressButton('Quick add');
  await pressButton('Person');
  await fillField('First name', 'Ann');
  return device;
}

function resizeSheet(height: number) {
  return fireEventAsync(screen.getByTestId('sheet-scroll-view'), 'layout', {
    nativeEvent: { layout: { height } },
  });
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

  it('scrolls to the focused field when the keyboard shrinks the sheet', async () => {
    await startNewPerson();
    jest
      .mocked(View.prototype.measureLayout)
      .mockImplementation((_ancestor, onSuccess) => onSuccess(0, 500, 358, 70));
    await resizeSheet(640);
    await fireEventAsync(screen.getByLabelText('Last name'), 'focus');

    await resizeSheet(300);

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 278, animated: false });
  });

  it('scrolls to the first invalid field after a rejected save', async () => {
    await startNewPerson();
    await fillField('First name', '');
    await fillField('E-mail', 'ann@mail');
    await resizeSheet(300);
    jest
      .mocked(View.prototype.measureLayout)
      .mockImplementation((_ancestor, onSuccess) => onSuccess(0, 900, 358, 70))
      .mockImplementationOnce((_ancestor, onSuccess) => onSuccess(0, 400, 358, 70));

    await pressButton('Save person');

    await waitFor(() =>
      expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 178, animated: false }),
    );
  });

  it('announces a rejected save to screen readers', async () => {
    await startNewPerson();
    await fillField('First name', '');

    await pressButton('Save person');

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        'Not saved. Check the fields marked above.',
      ),
    );
  });

  it('keeps the typed text when the user declines to discard it', async () => {
    await startNewPerson();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('First name')).toHaveDisplayValue('Ann');
  });
});
