import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// Without a handler, a notification is not shown while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const describeRequest = ({ identifier, content }) => ({ id: identifier, data: content.data });

function scheduleNotification({ id, title, body, data }, trigger) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: { ...trigger, channelId: data.kind },
  });
}

/** Local notifications. A notification's `data` is `{ kind, payload }`, and `kind` is its Android channel. */
export const notifications = {
  /** Resolves to `granted`, `denied`, or `undetermined` while the system can still show its prompt. */
  async getPermission() {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android 13 and later report `denied` before the first prompt.
    return status === 'denied' && canAskAgain ? 'undetermined' : status;
  },

  requestPermission: async () => (await Notifications.requestPermissionsAsync()).status,

  /** Creates or renames the category that Android's settings list for `kind`. */
  async setChannelName(kind, name) {
    if (Platform.OS !== 'android') return;
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(kind, { name, importance });
  },

  /** Shows `{ id, title, body, data }` now, replacing a presented notification with the same `id`. */
  present: (notification) => scheduleNotification(notification),

  /** As `present`, at `date` (a future Date). Replaces a scheduled notification with the same `id`. */
  schedule: ({ date, ...notification }) =>
    scheduleNotification(notification, { type: Notifications.SchedulableTriggerInputTypes.DATE, date }),

  listScheduled: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(describeRequest),

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  /** Calls `listener(data)` once per tap, including the tap that launched the app. Returns a function that unsubscribes. */
  addTapListener(listener) {
    function handleResponse(response) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
