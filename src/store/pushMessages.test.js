import { addListener } from '@reduxjs/toolkit';
import { AppState } from 'react-native';

import { loadStore } from './loadStore';
import { kindToggled } from './notificationsSlice';
import { readMessages, subscribeToMessages } from './pushMessages';
import { runPushTask } from './pushTask';
import { applySeminarMessage } from './seminarReminders';
import { selectIsMember } from './sessionSlice';
import { endSession, signOut, startSession } from './sessionThunks';
import { languageSelected } from './settingsSlice';
import { createFakePushService } from '../../dev/fakePushService';
import { api } from '../services/api';
import { createPushService } from '../services/pushService';
import { mockHttp } from '../testing/mockHttp';
import { createTestPlatform } from '../testing/testPlatform';

jest.mock('../services/pushService');
jest.mock('./seminarReminders', () => ({
  ...jest.requireActual('./seminarReminders'),
  applySeminarMessage: jest.fn(() => async () => {}),
}));

api.enhanceEndpoints({ addTagTypes: ['Account', 'Alerts', 'Funds', 'Seminars', 'Switches'] });

const SEMINAR_MESSAGE = { kind: 'seminar', payload: { seminarId: 'S1' } };
const SWITCH_MESSAGE = { kind: 'switch', payload: { switchRef: 'SW-7K2M' } };
const ALERT_MESSAGE = { kind: 'priceAlert', payload: { fundId: 'F1' } };

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
  mockHttp({ 'POST /auth/session': () => ({ data: { accessToken: 'token-M1', memberId: 'M1' } }) });
});

/** Returns the platform and PushService of a new process, with `script` in the outbox. */
function createProcess({ previousPlatform, script } = {}) {
  const platform = createTestPlatform({ previousPlatform });
  const pushService = createFakePushService(script);
  platform.notifications.getPermission.mockResolvedValue('granted');
  platform.notifications.listScheduled.mockResolvedValue([]);
  createPushService.mockReturnValue(pushService);
  return { platform, pushService };
}

async function startSignedInApp() {
  const { platform, pushService } = createProcess();
  const store = await loadStore(platform);
  await store.dispatch(startSession({}));
  store.dispatch(subscribeToMessages());
  await jest.advanceTimersByTimeAsync(100);
  const invalidatedTags = [];
  store.dispatch(
    addListener({
      actionCreator: api.util.invalidateTags,
      effect: ({ payload }) => invalidatedTags.push(...payload),
    }),
  );
  return { platform, pushService, store, invalidatedTags };
}

const listPresentedData = (platform) => platform.notifications.present.mock.calls.map(([{ data }]) => data);

test.each([
  [SEMINAR_MESSAGE, ['Seminars']],
  [SWITCH_MESSAGE, ['Switches', 'Account']],
  [ALERT_MESSAGE, ['Funds', 'Alerts']],
])('%j is presented and invalidates %j', async (message, expectedTags) => {
  const { platform, pushService, invalidatedTags } = await startSignedInApp();
  await pushService.emitMessage(message);
  expect(listPresentedData(platform)).toEqual([message]);
  expect(invalidatedTags).toEqual(expectedTags);
});

test.each([
  { silent: true, permission: 'granted' },
  { silent: false, permission: 'denied' },
])('with %j, a message updates the data and is not presented', async ({ silent, permission }) => {
  const { platform, pushService, invalidatedTags } = await startSignedInApp();
  platform.notifications.getPermission.mockResolvedValue(permission);
  await pushService.emitMessage({ ...SEMINAR_MESSAGE, silent });
  expect(applySeminarMessage).toHaveBeenCalledWith(SEMINAR_MESSAGE.payload);
  expect(invalidatedTags).toEqual(['Seminars']);
  expect(listPresentedData(platform)).toEqual([]);
});

test('a redelivered message is shown once, also after an immediate restart, and its content is not stored', async () => {
  const message = { id: '41', kind: 'switch', payload: { switchRef: 'SW-7K2M', status: 'Completed' } };
  const { platform: previousPlatform, pushService } = await startSignedInApp();
  await pushService.emitMessage(message);
  await pushService.emitMessage(message);
  expect(listPresentedData(previousPlatform)).toEqual([SWITCH_MESSAGE]);
  expect([...previousPlatform.storage.items.values()].join()).not.toMatch(/SW-7K2M|Completed/);

  const { platform } = createProcess({ previousPlatform, script: [message, ALERT_MESSAGE] });
  await runPushTask(platform);
  expect(listPresentedData(platform)).toEqual([ALERT_MESSAGE]);
});

test("the member's messages outlast the session and stop at sign-out", async () => {
  const { platform, pushService, store } = await startSignedInApp();
  await store.dispatch(endSession());
  await pushService.emitMessage(SWITCH_MESSAGE);
  await store.dispatch(signOut());
  await pushService.emitMessage(SEMINAR_MESSAGE);
  await pushService.emitMessage(ALERT_MESSAGE);
  expect(listPresentedData(platform)).toEqual([SWITCH_MESSAGE, ALERT_MESSAGE]);
  expect(applySeminarMessage).not.toHaveBeenCalled();
  expect(platform.notifications.dismissAll).toHaveBeenCalledTimes(1);
});

test('after an offline sign-out and a restart, nothing is read until the device is unlinked', async () => {
  const { platform: previousPlatform, store } = await startSignedInApp();
  await store.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(100);

  const { platform, pushService } = createProcess({ previousPlatform, script: [ALERT_MESSAGE] });
  const error = { code: 'unreachable' };
  jest.spyOn(pushService, 'unregister').mockResolvedValueOnce({ error });
  expect(await runPushTask(platform)).toEqual({ error });
  expect(listPresentedData(platform)).toEqual([]);

  await runPushTask(platform);
  await runPushTask(platform);
  expect(pushService.unregister).toHaveBeenCalledTimes(2);
  expect(listPresentedData(platform)).toEqual([ALERT_MESSAGE]);
});

test('registration sends the language and the enabled kinds, and its 401 ends the session', async () => {
  const { pushService, store } = await startSignedInApp();
  jest.spyOn(pushService, 'register').mockResolvedValueOnce({ error: { status: 401 } });
  store.dispatch(languageSelected('zh-Hant'));
  store.dispatch(kindToggled('switch'));
  await store.dispatch(readMessages());
  expect(pushService.register).toHaveBeenCalledWith({
    language: 'zh-Hant',
    enabledKinds: ['seminar', 'priceAlert'],
  });
  expect(selectIsMember(store.getState())).toBe(false);
});

test('a background launch on a locked iPhone delivers messages and keeps the session', async () => {
  const { platform: previousPlatform } = await startSignedInApp();
  const { platform } = createProcess({ previousPlatform, script: [SWITCH_MESSAGE] });
  AppState.currentState = 'background';
  platform.secureStore.getItem.mockImplementation(async (key) => {
    if (AppState.currentState === 'background' && key !== 'deviceToken')
      throw new Error(`key=${key} is locked`);
    return platform.secureStore.items.get(key);
  });

  const storePromise = loadStore(platform);
  await runPushTask(platform);
  await jest.advanceTimersByTimeAsync(100);
  expect(listPresentedData(platform)).toEqual([SWITCH_MESSAGE]);

  AppState.currentState = 'active';
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
  expect(selectIsMember((await storePromise).getState())).toBe(true);
  expect(platform.secureStore.items.get('accessToken')).toBe('token-M1');
});
