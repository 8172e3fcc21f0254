import { loadStore } from './loadStore';
import { kindToggled } from './notificationsSlice';
import { readRegistrations } from './seminarCache';
import { applySeminarMessage } from './seminarReminders';
import { endSession, signOut, startSession } from './sessionThunks';
import { languageSelected } from './settingsSlice';
import { changeRegistration, getSeminarRegistrations } from '../services/seminarService';
import { mockHttp } from '../testing/mockHttp';
import { buildSeminar, REGISTRATION_OPEN_TIME } from '../testing/seminarFixtures';
import { createTestPlatform } from '../testing/testPlatform';

const ORIGINAL_REMINDERS = [
  ['Tomorrow: Market outlook', '2027-03-09T11:00:00.000Z'],
  ['In 1 hour: Market outlook', '2027-03-10T10:00:00.000Z'],
];

async function startApp(registrations, handlers) {
  jest.useFakeTimers({ now: REGISTRATION_OPEN_TIME });
  const requests = mockHttp({
    'POST /auth/session': () => ({ data: { accessToken: 'token', memberId: 'M1' } }),
    'GET /seminar-registrations': () => ({ data: { items: registrations } }),
    ...handlers,
  });
  const platform = createTestPlatform();
  const scheduled = new Map();
  Object.assign(platform.notifications, {
    schedule: async (notification) => scheduled.set(notification.id, notification),
    cancel: async (id) => scheduled.delete(id),
    listScheduled: async () => [...scheduled.values()],
  });
  const store = await loadStore(platform);
  async function dispatch(action) {
    const result = store.dispatch(action);
    await jest.advanceTimersByTimeAsync(1000);
    return result;
  }
  await dispatch(startSession({}));
  await dispatch(getSeminarRegistrations.initiate(undefined, { subscribe: false }));
  const listReminders = () =>
    [...scheduled.values()]
      .sort((first, second) => first.date - second.date)
      .map(({ title, date }) => [title, date.toISOString()]);
  return { platform, requests, dispatch, listReminders };
}

function buildMessage(fields) {
  const { id, ...seminar } = buildSeminar({ registered: true, ...fields });
  return applySeminarMessage({ ...seminar, seminarId: id });
}

test('reminders follow the setting and the language, outlive the session and go on sign-out', async () => {
  const { dispatch, listReminders } = await startApp([buildSeminar({ registered: true })]);
  await dispatch(endSession());
  expect(listReminders()).toEqual(ORIGINAL_REMINDERS);
  await dispatch(kindToggled('seminar'));
  expect(listReminders()).toEqual([]);
  await dispatch(kindToggled('seminar'));
  await dispatch(languageSelected('zh-Hant'));
  expect(listReminders().map(([title]) => title)).toEqual(['明天舉行：市場展望', '1小時後開始：市場展望']);
  await dispatch(signOut());
  expect(listReminders()).toEqual([]);
  await dispatch(buildMessage());
  expect([listReminders(), await dispatch(readRegistrations())]).toEqual([[], undefined]);
});

test('messages correct the reminders and the stored registration without a session', async () => {
  const { dispatch, listReminders, requests } = await startApp([buildSeminar({ waitlistPosition: 2 })]);
  await dispatch(endSession());
  const requestCount = requests.length;

  await dispatch(buildMessage({ registered: false, venue_en: 'Kwun Tong' }));
  expect(await dispatch(readRegistrations())).toMatchObject([{ waitlistPosition: 2, venue_en: 'Kwun Tong' }]);
  expect(listReminders()).toEqual([]);

  await dispatch(buildMessage({ confirmationCode: 'S-1' }));
  expect(await dispatch(readRegistrations())).toMatchObject([
    { waitlistPosition: null, confirmationCode: 'S-1' },
  ]);
  expect(listReminders()).toEqual(ORIGINAL_REMINDERS);

  await dispatch(buildMessage({ status: 'cancelled' }));
  expect(listReminders()).toEqual([]);
  expect(requests).toHaveLength(requestCount);
});

test('a message moves only its own reminders, even while the secure store is unreadable', async () => {
  const registrations = ['S1', 'S2'].map((id) => buildSeminar({ id, registered: true }));
  const { platform, dispatch, listReminders } = await startApp(registrations);
  await dispatch(endSession());
  platform.secureStore.getItem.mockRejectedValue(new Error('keychain is locked'));
  await dispatch(buildMessage({ id: 'S2', title_en: 'Bonds', startsAt: '2027-03-17T04:00:00.000Z' }));
  expect(listReminders()).toEqual([
    ...ORIGINAL_REMINDERS,
    ['Tomorrow: Bonds', '2027-03-16T04:00:00.000Z'],
    ['In 1 hour: Bonds', '2027-03-17T03:00:00.000Z'],
  ]);
});

test('after a lost response, the reloaded state decides whether the change succeeded', async () => {
  const { dispatch, listReminders } = await startApp([], {
    'GET /seminars/S1': () => ({ data: buildSeminar({ registered: true }) }),
  });
  const sendChange = (action) => dispatch(changeRegistration.initiate({ seminarId: 'S1', action }));
  expect(await sendChange('register')).toMatchObject({ data: { registered: true } });
  expect(await sendChange('unregister')).toEqual({ error: { code: 'unreachable' } });
  expect(listReminders()).toEqual(ORIGINAL_REMINDERS);
  expect(await dispatch(readRegistrations())).toMatchObject([{ id: 'S1' }]);
});
