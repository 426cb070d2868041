import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// FlashList's own jestSetup names an export that this version lacks; its measurements are enough.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (width, height) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(390, 844),
    measureFirstChildLayout: box(390, 844),
    measureItemLayout: box(390, 60),
  };
});

// These two have no mock that does anything.
jest.mock('expo-crypto', () => ({
  getRandomValues: (array) => require('node:crypto').getRandomValues(array),
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    AFTER_FIRST_UNLOCK: 0,
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void keychain.delete(key)),
  };
});

jest.mock('expo-notifications', () => require('./notification-system').notificationsModule);
jest.mock('expo-task-manager', () => require('./notification-system').taskManagerModule);
jest.mock('expo-background-task', () => require('./notification-system').backgroundTaskModule);
jest.mock('expo-audio', () => require('./audio-system').audioModule);
// Slow to load, and it leaves timers running. The tests of lib/crashes use the real one.
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
