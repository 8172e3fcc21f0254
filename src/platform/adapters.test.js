import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { AuthRequest } from 'expo-auth-session';
import * as Linking from 'expo-linking';
import * as Network from 'expo-network';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { createAuthSession } from './authSession';
import { DatePicker } from './DatePicker';
import { linking } from './linking';
import { network } from './network';
import { screenPrivacy } from './screenPrivacy';
import { secureStore } from './secureStore';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-auth-session', () => ({ AuthRequest: jest.fn() }));
jest.mock('expo-linking');
jest.mock('expo-network');
jest.mock('expo-screen-capture');
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlocked',
}));

function authorizeWithResult(result) {
  AuthRequest.mockImplementation(() => ({ codeVerifier: 'verifier', promptAsync: async () => result }));
  return createAuthSession('hk.banyan.mpf://auth').authorize({ language: 'en' });
}

test('authorize returns the grant, null after dismissal, and rejects on an error', async () => {
  expect(await authorizeWithResult({ type: 'success', params: { code: 'code' } })).toEqual({
    code: 'code',
    codeVerifier: 'verifier',
    redirectUri: 'hk.banyan.mpf://auth',
  });
  expect(await authorizeWithResult({ type: 'dismiss' })).toBeNull();
  await expect(authorizeWithResult({ type: 'error', error: new Error('state_mismatch') })).rejects.toThrow(
    'state_mismatch',
  );
});

test('only a value marked isReadableWhileLocked is readable on a locked phone', async () => {
  await secureStore.setItem('accessToken', 'a');
  await secureStore.setItem('deviceToken', 'b', { isReadableWhileLocked: true });
  expect(SecureStore.setItemAsync.mock.calls.map(([, , options]) => options.keychainAccessible)).toEqual([
    'whenUnlocked',
    'afterFirstUnlock',
  ]);
});

test("openMap encodes the address in the system's map URL", async () => {
  await linking.openMap('18/F, A & B');
  const prefix = Platform.OS === 'ios' ? 'maps:?q=' : 'geo:0,0?q=';
  expect(Linking.openURL).toHaveBeenCalledWith(`${prefix}18%2FF%2C%20A%20%26%20B`);
});

test('an unknown network state counts as online', async () => {
  Network.getNetworkStateAsync.mockResolvedValueOnce({ isConnected: false }).mockResolvedValueOnce({});
  expect([await network.checkIsOnline(), await network.checkIsOnline()]).toEqual([false, true]);
});

test('screen privacy blurs on iOS and sets the secure flag on Android', async () => {
  await screenPrivacy.enable();
  expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(Number(Platform.OS === 'ios'));
  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(Number(Platform.OS === 'android'));
});

test('the date picker reports the local calendar date; its Android dialog opens once and then closes', () => {
  const isAndroid = Platform.OS === 'android';
  const [onChange, onClose] = [jest.fn(), jest.fn()];
  const renderPicker = () => <DatePicker value="2026-08-15" onChange={onChange} onClose={() => onClose()} />;
  render(renderPicker()).rerender(renderPicker());
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Number(isAndroid));

  const [{ value, onValueChange }] = (isAndroid ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall;
  expect(value).toEqual(new Date(2026, 7, 15));
  onValueChange({}, new Date(2027, 1, 1, 0, 30));
  expect(onChange).toHaveBeenCalledWith('2027-02-01');
  expect(onClose).toHaveBeenCalledTimes(Number(isAndroid));
});
