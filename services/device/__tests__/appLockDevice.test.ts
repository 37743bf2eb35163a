import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';

import { createAppLockDevice } from '../appLockDevice';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture');

beforeEach(() => jest.clearAllMocks());

describe('appLockDevice', () => {
  it('returns no_passcode without prompting when nothing is enrolled', async () => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

    expect(await createAppLockDevice().authenticateUser('Unlock')).toBe('no_passcode');
    expect(authenticateAsync).not.toHaveBeenCalled();
  });

  it.each([
    [{ success: true }, 'authenticated'],
    [{ success: false, error: 'user_cancel' }, 'failed'],
    [{ success: false, error: 'lockout' }, 'failed'],
  ] as const)('maps the prompt result %j to %s', async (promptResult, expected) => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
    jest.mocked(authenticateAsync).mockResolvedValue(promptResult);

    expect(await createAppLockDevice().authenticateUser('Unlock')).toBe(expected);
  });

  it.each([
    ['ios', true, enableAppSwitcherProtectionAsync],
    ['ios', false, disableAppSwitcherProtectionAsync],
    ['android', true, preventScreenCaptureAsync],
    ['android', false, allowScreenCaptureAsync],
  ] as const)(
    'uses the %s API when isHidden is %s',
    async (platform, isHidden, expectedFunction) => {
      jest.replaceProperty(Platform, 'OS', platform);

      await createAppLockDevice().setPreviewHidden(isHidden);

      expect(expectedFunction).toHaveBeenCalledTimes(1);
    },
  );

  it.each([
    ['background', 1],
    ['inactive', 0],
  ] as const)('reports the %s state to a listener %i times', (state, expectedCallCount) => {
    const listener = jest.fn();
    createAppLockDevice().subscribeToBackground(listener);
    const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

    emitState(state);

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });
});
