import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { fillField, pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

async function openPersonFormOnAndroid() {
  await renderApp('/people');
  jest.replaceProperty(Platform, 'OS', 'android');
  await pressButton('Add a person');
  await screen.findByLabelText('First name');
}

function pressBackButton() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

describe("Android's back button", () => {
  it('closes a sheet', async () => {
    await openPersonFormOnAndroid();

    await pressBackButton();

    expect(screen.queryByLabelText('First name')).not.toBeOnTheScreen();
  });

  it('asks before it discards typed text', async () => {
    await openPersonFormOnAndroid();
    await fillField('First name', 'Ann');

    await pressBackButton();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('closes only the dialog above a sheet', async () => {
    await openPersonFormOnAndroid();
    await fillField('First name', 'Ann');
    await pressButton('Close');

    await pressBackButton();

    expect(screen.getByLabelText('First name')).toHaveDisplayValue('Ann');
  });
});
