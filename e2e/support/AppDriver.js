import { expect } from '@playwright/test';

import { auditScreen } from './auditScreen.js';
import { TEST_PASSWORD } from '../../dev/seed/testLogins.js';
import { createSession } from '../../server/src/auth/sessions.js';

// Chromium itself logs each refused or offline request.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** Serialises a slice's state as redux-persist stores it. */
function serialiseSlice(state) {
  const fields = Object.entries({ ...state, _persist: { version: 1, rehydrated: true } });
  return JSON.stringify(Object.fromEntries(fields.map(([key, value]) => [key, JSON.stringify(value)])));
}

function initialisePage({ apiUrl, storageItems }) {
  if (window !== window.top || !location.protocol.startsWith('http')) return;
  window.previewApiUrl = apiUrl;
  if (localStorage.length === 0) Object.assign(localStorage, storageItems);
}

/** Operates the browser preview as a user. Its locators match visible elements only, so they skip covered screens. */
export class AppDriver {
  consoleErrors = [];

  constructor({ page, server, previewUrl }) {
    Object.assign(this, { page, server, previewUrl });
    page.on('pageerror', (error) => this.consoleErrors.push(error.stack));
    page.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
        this.consoleErrors.push(message.text());
    });
  }

  /** Starts a new installation at the deep link `path`, with `storageItems` already in its storage. */
  async install(path = '/', storageItems = {}) {
    await this.page.addInitScript(initialisePage, { apiUrl: this.server.url, storageItems });
    await this.restart(path);
  }

  /** Starts past onboarding, as a guest or with a session of `member`. `slices` is stored state by slice name. */
  async open(path = '/', { language = 'en', member, slices, storageItems } = {}) {
    const now = Date.now();
    const states = { settings: { language, isOnboarded: true }, ...slices };
    const items = { ...storageItems };
    if (member) {
      const { memberId } = member;
      const session = await createSession(this.server.pool, { memberId, now: this.server.clock.now() });
      items['secureStore:accessToken'] = session.accessToken;
      states.session = { mode: 'member', memberId, lastActivityAt: now, lastRefreshAt: now };
    }
    for (const [name, state] of Object.entries(states)) items[`persist:${name}`] = serialiseSlice(state);
    await this.install(path, items);
  }

  /** Cold-starts the app at `path`, keeping its storage. */
  async restart(path = '/') {
    await this.page.goto(`${this.previewUrl}${path}`);
  }

  async setOffline(isOffline) {
    await this.page.context().setOffline(isOffline);
  }

  /** A string `name` matches exactly. */
  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  getByText(text) {
    return this.#filterOnScreen(this.page.getByText(text, { exact: true }));
  }

  getByTestId(testId) {
    return this.#filterOnScreen(this.page.getByTestId(testId));
  }

  #filterOnScreen(locator) {
    return locator.filter({ visible: true }).and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  async pressButton(name) {
    await this.getButton(name).click();
  }

  async pressDialogButton(name) {
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  async selectTab(name) {
    await this.getByRole('tab', name).click();
  }

  /** Presses "Member sign-in", submits the password form and returns the hosted page. */
  async submitPassword({ username }, password = TEST_PASSWORD) {
    const [hostedPage] = await Promise.all([
      this.page.waitForEvent('popup'),
      this.pressButton('Member sign-in'),
    ]);
    await hostedPage.getByLabel('Member ID or username').fill(username);
    await hostedPage.getByLabel('Password', { exact: true }).fill(password);
    await hostedPage.getByRole('button', { name: 'Continue' }).click();
    return hostedPage;
  }

  getLatestOtpCode() {
    return /\d{6}/.exec(this.server.smsSender.messages.at(-1).text)[0];
  }

  async submitOtpCode(hostedPage, otpCode) {
    const otpField = hostedPage.getByLabel('One-time code');
    await expect(otpField).toBeVisible();
    await otpField.fill(otpCode ?? this.getLatestOtpCode());
    await hostedPage.getByRole('button', { name: 'Sign in', exact: true }).click({ noWaitAfter: true });
  }

  /** Completes the hosted sign-in from Onboarding or the sign-in prompt, in English. */
  async signIn(member) {
    const hostedPage = await this.submitPassword(member);
    await Promise.all([this.page.waitForResponse('**/auth/session'), this.submitOtpCode(hostedPage)]);
  }

  readStorage() {
    return this.page.evaluate(() => ({ ...localStorage }));
  }

  auditScreen(screenshotName) {
    return auditScreen(this.page, screenshotName);
  }
}
