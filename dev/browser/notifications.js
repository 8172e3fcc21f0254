import { showNotificationBanner } from './notificationBanner';

const SCHEDULE_POLL_INTERVAL_MS = 5000;

// The operating system's state is in sessionStorage: it survives a reload and is not part of the app's storage.
// e2e/support/notifications.js uses the same keys and the `notificationtap` event.
const readState = (name) => JSON.parse(sessionStorage.getItem(`notifications:${name}`));
const writeState = (name, value) => sessionStorage.setItem(`notifications:${name}`, JSON.stringify(value));

const readList = (listName) => readState(listName) ?? [];
const readListWithout = (listName, id) => readList(listName).filter((notification) => notification.id !== id);
const removeFromList = (listName, id) => writeState(listName, readListWithout(listName, id));
const addToList = (listName, notification) =>
  writeState(listName, [...readListWithout(listName, notification.id), notification]);

const getPermission = () => readState('permission') ?? 'undetermined';

function presentNotification(notification) {
  if (getPermission() !== 'granted') return;
  addToList('presented', notification);
  // The banner would cover the controls that a browser test presses.
  if (navigator.webdriver) return;
  showNotificationBanner(notification, () => {
    writeState('tapped', notification);
    window.dispatchEvent(new Event('notificationtap'));
  });
}

function presentDueNotifications() {
  for (const notification of readList('scheduled').filter(({ date }) => new Date(date) <= Date.now())) {
    removeFromList('scheduled', notification.id);
    presentNotification(notification);
  }
}

setInterval(presentDueNotifications, SCHEDULE_POLL_INTERVAL_MS);

export const notifications = {
  getPermission: async () => getPermission(),
  async requestPermission() {
    if (getPermission() === 'undetermined') writeState('permission', readState('promptResult') ?? 'granted');
    return getPermission();
  },
  setChannelName: async () => {},
  present: async (notification) => presentNotification(notification),
  schedule: async (notification) => addToList('scheduled', notification),
  listScheduled: async () => readList('scheduled').map(({ id, data }) => ({ id, data })),
  cancel: async (id) => removeFromList('scheduled', id),
  dismissAll: async () => writeState('presented', []),
  addTapListener(listener) {
    function handleTap() {
      const notification = readState('tapped');
      if (!notification) return;
      writeState('tapped', null);
      removeFromList('presented', notification.id);
      listener(notification.data);
    }
    window.addEventListener('notificationtap', handleTap);
    handleTap();
    return () => window.removeEventListener('notificationtap', handleTap);
  },
};
