// Replaces only what lies below the adapters of src/platform/: native modules, native layout and the transport.
import { format } from 'node:util';

import '@shopify/react-native-skia/jestSetup';
import { configure } from '@testing-library/react-native';
import axios from 'axios';
import nodeAxios from 'axios/dist/node/axios.cjs';

process.env.EXPO_PUBLIC_API_URL = JSON.parse(process.env.SEEDED_API).url;

axios.defaults.adapter = nodeAxios.getAdapter('http');
axios.defaults.proxy = false;

globalThis.WebSocket = class {
  close() {}
};

// Node has these built-ins and Hermes does not.
for (const name of ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'])
  delete Intl[name];

jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ ...measureViewport(), height: 100 }),
  };
});

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

jest.mock('expo-crypto', () => {
  const { getRandomValues, randomUUID } = require('node:crypto');
  return { ...jest.requireActual('expo-crypto'), getRandomValues, randomUUID };
});

jest.mock('expo-intent-launcher', () => ({}));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    canUseBiometricAuthentication: () => true,
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

jest.mock('expo-local-authentication', () => {
  const { AuthenticationType } = jest.requireActual('expo-local-authentication');
  return {
    AuthenticationType,
    supportedAuthenticationTypesAsync: async () => [AuthenticationType.FACIAL_RECOGNITION],
  };
});

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => {},
  scheduleNotificationAsync: async () => {},
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getPermissionsAsync: async () => ({ status: 'granted' }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse() {},
  getAllScheduledNotificationsAsync: async () => [],
}));

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

configure({ asyncUtilTimeout: 20_000 });

const consoleSpies = ['error', 'warn'].map((level) => jest.spyOn(console, level).mockImplementation());

// React reports a render error as this event.
process.on('uncaughtException', (error) => console.error(error));

// The API's responses arrive at any time, so their updates cannot be wrapped in `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => {
  const messages = consoleSpies.flatMap((spy) => spy.mock.calls.map((values) => format(...values)));
  consoleSpies.forEach((spy) => spy.mockClear());
  expect([...new Set(messages)]).toEqual([]);
});
