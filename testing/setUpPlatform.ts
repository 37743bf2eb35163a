import 'expo-router/testing-library';

import { configure } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// jest-expo's mock of the native module lacks the Android function.
jest.mock('expo-haptics');

// FlashList renders no rows until it has measured itself, and its own Jest set-up is broken.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 70 }),
}));

// expo-router's testing library replaces Reanimated with an incomplete mock.
jest.dontMock('react-native-reanimated');

// The preset's `fontScale` is 2. Android keeps it, so that the two projects cover both layouts.
if (Platform.OS === 'ios') {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
}

// Any warning fails its test.
const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

afterEach(() => {
  const messages = consoleSpies
    .flatMap((spy) => spy.mock.calls.splice(0))
    .map(([message]) => String(message));
  expect(messages).toEqual([]);
});

// The app updates on its own as SQLite and sync finish, so tests wait for results with `findBy`
// and `waitFor` instead of wrapping those updates in `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

configure({ asyncUtilTimeout: 15_000 });
