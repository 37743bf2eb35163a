import { screen, waitFor } from '@testing-library/react-native';

import { setCurrentTime } from '@/testing/clock';
import type { FakeDependencies } from '@/testing/dependencies';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';
import type { AuthenticationResult } from '@/types/device/appLock';

function renderSettings(isAppLockEnabled: boolean, authenticationResult: AuthenticationResult) {
  return renderApp('/settings', {
    preferences: { isAppLockEnabled },
    prepare: ({ dependencies }) =>
      Object.assign(dependencies.appLockDevice, { authenticationResult }),
  });
}

function returnAfterAnHour({ appLockDevice, systemEvents }: FakeDependencies) {
  appLockDevice.emitBackground();
  setCurrentTime('2027-01-14T11:52:00Z');
  systemEvents.emitForeground();
}

describe('AppLockGate', () => {
  it('hides the app at launch until authentication succeeds', async () => {
    await renderSettings(true, 'failed');

    expect(await screen.findByText('Fanlight is locked')).toBeOnTheScreen();
    await screen.findByText('Recently deleted', { includeHiddenElements: true });
    expect(screen.queryByText('Recently deleted')).toBeNull();
  });

  it('keeps a half-typed form across a lock', async () => {
    const { dependencies } = await renderSettings(true, 'authenticated');
    await pressButton(/^Profile/);
    await fillField('Your name', 'Priya Sha');
    dependencies.appLockDevice.authenticationResult = 'failed';
    returnAfterAnHour(dependencies);
    await waitFor(() => expect(dependencies.appLockDevice.promptCount).toBe(2));
    dependencies.appLockDevice.authenticationResult = 'authenticated';

    await pressButton('Unlock');

    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Priya Sha');
  });

  it('turns the lock off when the phone no longer has a passcode', async () => {
    await renderSettings(true, 'no_passcode');

    expect(await screen.findByText(/no longer has a passcode/)).toBeOnTheScreen();
    expect(await screen.findByRole('switch', { name: 'App lock' })).not.toBeChecked();
  });

  it('shows Sign-in when the token expires while the app is locked', async () => {
    const { runtime } = await renderSettings(true, 'failed');
    await screen.findByText('Fanlight is locked');

    await runtime.sessionManager.endSession('token_expired');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('hides the app-switcher preview once the lock is turned on', async () => {
    const { dependencies } = await renderSettings(false, 'authenticated');

    await pressControl('switch', 'App lock');

    await waitFor(() => expect(dependencies.appLockDevice.isPreviewHidden).toBe(true));
    expect(dependencies.appLockDevice.promptCount).toBe(1);
  });

  it('cannot be turned on without a passcode', async () => {
    await renderSettings(false, 'no_passcode');

    await pressControl('switch', 'App lock');

    expect(
      await screen.findByText('Set a passcode in your phone’s settings first.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
  });
});
