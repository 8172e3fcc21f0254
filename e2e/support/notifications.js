import { expect } from '@playwright/test';

// These act as the operating system, through the state that dev/browser/notifications.js keeps.

const readState = (app, name) =>
  app.page.evaluate((key) => JSON.parse(sessionStorage.getItem(key)), `notifications:${name}`);

function initialiseState([key, json]) {
  if (window === window.top && location.protocol.startsWith('http')) sessionStorage[key] ??= json;
}

async function writeState(app, name, value) {
  const item = [`notifications:${name}`, JSON.stringify(value)];
  if (app.page.url() === 'about:blank') await app.page.addInitScript(initialiseState, item);
  else await app.page.evaluate(([key, json]) => sessionStorage.setItem(key, json), item);
}

/** Sets the permission before `app.open`, or later as a visit to the system settings. It starts `undetermined`. */
export async function setNotificationPermission(app, permission) {
  await writeState(app, 'permission', permission);
  await app.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** Makes the user refuse the system's prompt, which is otherwise accepted. */
export const denyNotificationPrompt = (app) => writeState(app, 'promptResult', 'denied');

/** Resolves to `[{ id, title, body, data }]`, oldest first. */
export const listPresentedNotifications = async (app) => (await readState(app, 'presented')) ?? [];

/** Resolves to `[{ id, title, body, date, data }]`, where `date` is an ISO string. */
export const listScheduledNotifications = async (app) => (await readState(app, 'scheduled')) ?? [];

/** Resolves to the presented notification whose title equals the string, or matches the RegExp, `title`. */
export async function waitForNotification(app, title) {
  const matchesTitle = (notification) =>
    title instanceof RegExp ? title.test(notification.title) : notification.title === title;
  const findNotification = async () => (await listPresentedNotifications(app)).findLast(matchesTitle);
  await expect.poll(findNotification, { message: `notification with title ${title}` }).toBeDefined();
  return findNotification();
}

export async function tapNotification(app, notification) {
  await writeState(app, 'tapped', notification);
  await app.page.evaluate(() => window.dispatchEvent(new Event('notificationtap')));
}

/** Cold-starts the app with a tap on `notification`. */
export async function launchFromNotification(app, notification) {
  await writeState(app, 'tapped', notification);
  await app.restart();
}
