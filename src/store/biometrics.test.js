import { selectIsBiometricEnabled, selectIsBiometricOfferPending } from './biometricsSlice';
import { disableBiometrics, enableBiometrics, unlockWithBiometrics } from './biometricThunks';
import { loadStore } from './loadStore';
import { selectIsMember } from './sessionSlice';
import { endSession, signOut, startSession } from './sessionThunks';
import { mockHttp } from '../testing/mockHttp';
import { createTestPlatform } from '../testing/testPlatform';

const CREDENTIAL = 'issued-credential';

let handlers;
let platform;
let store;
let storedCredential;

const signInAs = (memberId) =>
  store.dispatch(startSession({ grantType: 'authorizationCode', code: memberId }));
const enableUnlock = () => store.dispatch(enableBiometrics({ promptMessage: 'Enable' }));
const getUnlockState = () => ({ isEnabled: selectIsBiometricEnabled(store.getState()), storedCredential });

const ENABLED_STATE = { isEnabled: true, storedCredential: CREDENTIAL };
const DISABLED_STATE = { isEnabled: false, storedCredential: null };

async function unlockAfterExpiry() {
  await store.dispatch(endSession());
  return store.dispatch(unlockWithBiometrics('Unlock'));
}

beforeEach(async () => {
  jest.useFakeTimers();
  handlers = {
    'POST /auth/session': ({ data }) => {
      const { code: memberId = 'M1' } = JSON.parse(data);
      return { data: { accessToken: `token-${memberId}`, memberId } };
    },
    'PUT /auth/biometric-credential': () => ({ data: { credential: CREDENTIAL } }),
  };
  mockHttp(handlers);
  storedCredential = null;
  platform = createTestPlatform({
    biometrics: {
      saveCredential: jest.fn(async (credential) => {
        storedCredential = credential;
        return {};
      }),
      readCredential: jest.fn(async () => ({ credential: storedCredential })),
      deleteCredential: async () => (storedCredential = null),
    },
  });
  store = await loadStore(platform);
  await signInAs('M1');
});

test('unlock starts a session, and the credential is in neither the state nor AsyncStorage', async () => {
  await enableUnlock();
  expect(await unlockAfterExpiry()).toEqual({});
  await jest.advanceTimersByTimeAsync(100);
  expect(selectIsMember(store.getState())).toBe(true);
  expect(platform.storage.items.get('persist:biometrics')).toContain('"isEnabled":"true"');
  expect(JSON.stringify([store.getState(), ...platform.storage.items.values()])).not.toContain(CREDENTIAL);
});

test.each([
  ['cancelled', ENABLED_STATE, undefined],
  ['lockedOut', ENABLED_STATE, expect.stringContaining('too many attempts')],
  ['notVerified', ENABLED_STATE, expect.stringContaining('try again')],
  ['invalidated', DISABLED_STATE, expect.stringContaining('now off')],
])('after the read failure %s, unlock is %j', async (failure, expectedState, expectedReason) => {
  await enableUnlock();
  platform.biometrics.readCredential.mockResolvedValue({ failure });
  expect((await unlockAfterExpiry()).error?.reason).toEqual(expectedReason);
  expect(getUnlockState()).toEqual(expectedState);
  expect(selectIsMember(store.getState())).toBe(false);
});

test('an unreachable server leaves unlock enabled, and a rejected credential disables it', async () => {
  await enableUnlock();
  delete handlers['POST /auth/session'];
  expect((await unlockAfterExpiry()).error.code).toBe('unreachable');
  expect(getUnlockState()).toEqual(ENABLED_STATE);

  handlers['POST /auth/session'] = () => ({ status: 403, data: { code: 'biometricRejected' } });
  expect((await unlockAfterExpiry()).error.code).toBe('biometricRejected');
  expect(getUnlockState()).toEqual(DISABLED_STATE);
});

test.each([
  ['disabling', disableBiometrics],
  ['sign-out', signOut],
])('%s deletes the credential offline', async (_name, createThunk) => {
  await enableUnlock();
  await store.dispatch(createThunk());
  expect(getUnlockState()).toEqual(DISABLED_STATE);
});

test('the same member keeps unlock across a hosted sign-in, and another member is offered their own', async () => {
  await enableUnlock();
  await signInAs('M1');
  expect(getUnlockState()).toEqual(ENABLED_STATE);
  expect(selectIsBiometricOfferPending(store.getState())).toBe(false);

  await signInAs('M2');
  expect(getUnlockState()).toEqual(DISABLED_STATE);
  expect(selectIsBiometricOfferPending(store.getState())).toBe(true);
});

test('a credential that is saved after sign-out is deleted', async () => {
  platform.biometrics.saveCredential.mockImplementation(async (credential) => {
    await store.dispatch(signOut());
    storedCredential = credential;
    return {};
  });
  expect(await enableUnlock()).toEqual({ isCancelled: true });
  expect(getUnlockState()).toEqual(DISABLED_STATE);
});

test('a 401 during enrolment ends the session', async () => {
  handlers['PUT /auth/biometric-credential'] = () => ({ status: 401, data: { code: 'unauthorised' } });
  await enableUnlock();
  expect(selectIsMember(store.getState())).toBe(false);
});
