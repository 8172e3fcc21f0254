import { loadStore } from './loadStore';
import { recordActivity } from './sessionExpiry';
import { selectIsMember } from './sessionSlice';
import { confirmSignOut, signOut, startSession } from './sessionThunks';
import { selectIsOnboarded } from './settingsSlice';
import { getAccount } from '../services/accountService';
import { mockHttp } from '../testing/mockHttp';
import { createTestPlatform } from '../testing/testPlatform';

const MINUTE_MS = 60_000;

let handlers;
let requests;

beforeEach(() => {
  jest.useFakeTimers();
  handlers = {
    'POST /auth/session': ({ data }) => {
      const { code: memberId } = JSON.parse(data);
      return { data: { accessToken: `token-${memberId}`, memberId } };
    },
    'POST /auth/refresh': () => ({ data: {} }),
    'POST /auth/logout': () => ({ status: 204 }),
    'GET /account': () => ({ data: { totalBalance: '486388.56' } }),
  };
  requests = mockHttp(handlers);
});

const signInAs = (store, memberId) => store.dispatch(startSession({ code: memberId }));
const countRequests = (url) => requests.filter((request) => request.url === url).length;
const listAccountEntries = (platform) =>
  [...platform.storage.items.keys()].filter((key) => key.includes('getAccount'));

async function startSignedInApp() {
  const platform = createTestPlatform();
  const store = await loadStore(platform);
  await signInAs(store, 'M1');
  await store.dispatch(getAccount.initiate());
  await jest.advanceTimersByTimeAsync(100);
  return { platform, store };
}

test('the access token is only in the secure store, and the cached account is encrypted', async () => {
  const { platform, store } = await startSignedInApp();
  expect(platform.secureStore.items.get('accessToken')).toBe('token-M1');
  expect(JSON.stringify(store.getState())).not.toContain('token-M1');
  expect(listAccountEntries(platform)).toHaveLength(1);
  expect([...platform.storage.items.values()].join()).not.toMatch(/token-M1|486388/);
});

test.each([
  [14, true],
  [15, false],
  [-60, false],
])('a restart %d minutes after the last input resumes the session: %s', async (minuteCount, isResumed) => {
  const { platform: previousPlatform } = await startSignedInApp();
  jest.setSystemTime(Date.now() + minuteCount * MINUTE_MS);
  const platform = createTestPlatform({ previousPlatform });
  const store = await loadStore(platform);
  expect(selectIsMember(store.getState())).toBe(isResumed);
  expect(platform.secureStore.items.has('accessToken')).toBe(isResumed);
  expect(listAccountEntries(platform)).toHaveLength(Number(isResumed));
});

test('input refreshes the server session at most once a minute, and a request never does', async () => {
  const { store } = await startSignedInApp();
  jest.setSystemTime(Date.now() + 5 * MINUTE_MS);
  await store.dispatch(getAccount.initiate(undefined, { forceRefetch: true }));
  expect(countRequests('/auth/refresh')).toBe(0);
  for (let inputCount = 0; inputCount < 9; inputCount += 1) {
    await store.dispatch(recordActivity());
    jest.setSystemTime(Date.now() + 10_000);
  }
  expect(countRequests('/auth/refresh')).toBe(2);
});

test('a refresh that fails to connect is repeated on the next input', async () => {
  const { store } = await startSignedInApp();
  delete handlers['POST /auth/refresh'];
  for (const idleTimeMs of [5 * MINUTE_MS, 2000]) {
    jest.setSystemTime(Date.now() + idleTimeMs);
    await store.dispatch(recordActivity());
  }
  expect(countRequests('/auth/refresh')).toBe(2);
  expect(selectIsMember(store.getState())).toBe(true);
});

test('input after the idle timeout ends the session', async () => {
  const { store } = await startSignedInApp();
  jest.setSystemTime(Date.now() + 15 * MINUTE_MS);
  await store.dispatch(recordActivity());
  expect(selectIsMember(store.getState())).toBe(false);
  expect(countRequests('/auth/refresh')).toBe(0);
});

test('a reinstall that kept the secure store deletes its tokens and starts at onboarding', async () => {
  const platform = createTestPlatform({ previousPlatform: (await startSignedInApp()).platform });
  const previousDeviceToken = platform.secureStore.items.get('deviceToken');
  platform.storage.items.clear();
  const store = await loadStore(platform);
  expect(selectIsOnboarded(store.getState())).toBe(false);
  expect(platform.secureStore.items.has('accessToken')).toBe(false);
  expect(platform.secureStore.items.get('deviceToken')).not.toBe(previousDeviceToken);
});

test('a secure store that rejects at launch gives guest mode, keeps the device token and allows sign-in', async () => {
  const platform = createTestPlatform({ previousPlatform: (await startSignedInApp()).platform });
  const deviceToken = platform.secureStore.items.get('deviceToken');
  platform.secureStore.getItem.mockRejectedValue(new Error('keychain unavailable'));
  const store = await loadStore(platform);
  expect(selectIsMember(store.getState())).toBe(false);
  await signInAs(store, 'M1');
  expect(selectIsMember(store.getState())).toBe(true);
  expect(platform.secureStore.items.get('deviceToken')).toBe(deviceToken);
});

test.each([200, 401])(
  'a %d response that arrives after another member signs in has no effect',
  async (status) => {
    const { platform, store } = await startSignedInApp();
    let sendResponse;
    handlers['GET /account'] = () => new Promise((resolve) => (sendResponse = resolve));
    store.dispatch(getAccount.initiate(undefined, { forceRefetch: true }));
    await jest.advanceTimersByTimeAsync(100);
    await store.dispatch(signOut());
    await signInAs(store, 'M2');
    sendResponse({ status, data: { totalBalance: '486388.56' } });
    await jest.advanceTimersByTimeAsync(100);

    expect(selectIsMember(store.getState())).toBe(true);
    expect(JSON.stringify(store.getState())).not.toContain('486388.56');
    expect(listAccountEntries(platform)).toEqual([]);
  },
);

test('an offline sign-out deletes member data at once and reaches the server after a restart', async () => {
  const { platform, store } = await startSignedInApp();
  const { 'POST /auth/logout': handleLogout } = handlers;
  delete handlers['POST /auth/logout'];
  await store.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(100);
  expect([...platform.secureStore.items.keys()]).toEqual(['deviceToken']);
  expect(listAccountEntries(platform)).toEqual([]);

  handlers['POST /auth/logout'] = handleLogout;
  const restartedStore = await loadStore(createTestPlatform({ previousPlatform: platform }));
  await restartedStore.dispatch(confirmSignOut());
  await restartedStore.dispatch(confirmSignOut());
  expect(countRequests('/auth/logout')).toBe(2);
});
