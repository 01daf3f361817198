// Jest has no phone, so these stand in for the native modules.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// The picker's own JavaScript runs; only Android's dialogs beneath it are absent.
for (const dialog of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker'])
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${dialog}`, () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-linking', () => ({ createURL: () => 'ambufleet://' }));
jest.mock('expo-audio', () => require('./nativePhone').audio);
jest.mock('expo-battery', () => require('./nativePhone').battery);
jest.mock('expo-location', () => require('./nativePhone').location);
jest.mock('expo-notifications', () => require('./nativePhone').notifications);
jest.mock('expo-task-manager', () => require('./nativePhone').taskManager);
require('react-native').AppState.currentState = 'active';

jest.mock('expo-secure-store', () => {
  const kept = new Map();
  return {
    getItem: (key) => kept.get(key) ?? null,
    setItem(key, value) {
      if (!/^[\w.-]+$/.test(key) || typeof value !== 'string') throw new Error(`SecureStore refuses ${key}`);
      kept.set(key, value);
    },
    deleteItemAsync: async (key) => void kept.delete(key),
  };
});

// FlashList draws nothing until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});

jest.mock('react-native-maps', () => require('./nativeMaps'));
