import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const DATA = { kind: 'seminar', payload: { seminarId: 'S1' } };
const REQUEST = {
  identifier: 'reminder',
  content: { title: 'Title', body: 'Body', data: DATA, sound: true },
};

test('notifications are shown while the app is in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('the permission response %j is %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await notifications.getPermission()).toBe(expectedPermission);
});

test('a notification is presented or scheduled under its ID, on the channel of its kind', async () => {
  const notification = { id: 'reminder', title: 'Title', body: 'Body', data: DATA };
  const date = new Date('2040-01-01T00:00:00Z');
  await notifications.present(notification);
  await notifications.schedule({ ...notification, date });
  expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([
    [{ ...REQUEST, trigger: { channelId: 'seminar' } }],
    [{ ...REQUEST, trigger: { type: 'date', date, channelId: 'seminar' } }],
  ]);

  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([REQUEST]);
  expect(await notifications.listScheduled()).toEqual([{ id: 'reminder', data: DATA }]);
});

test('only Android has channels', async () => {
  await notifications.setChannelName('seminar', 'Seminars');
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ android: [['seminar', { name: 'Seminars', importance: 6 }]], ios: [] }),
  );
});

test('the tap that launched the app and each later tap are reported and cleared', () => {
  const response = { notification: { request: REQUEST } };
  const subscription = { remove: jest.fn() };
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  Notifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);

  const unsubscribe = notifications.addTapListener(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse(response);
  unsubscribe();

  expect(listener.mock.calls).toEqual([[DATA], [DATA]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
  expect(subscription.remove).toHaveBeenCalled();
});
