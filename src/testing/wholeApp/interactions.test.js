import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AccessibilityInfo, AppState, Linking, Modal, Platform } from 'react-native';

import { adoptSession, launchApp } from './launchApp';
import { LINK_PREFIX } from '../../config/appIdentity';

const IS_IOS = Platform.OS === 'ios';

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

/** Calls the listeners that `emitter`, a mock of the preset, has received for `eventName`. */
function emitEvent(emitter, eventName, event) {
  const subscriptions = emitter.addEventListener.mock.calls.filter(([name]) => name === eventName);
  act(() => subscriptions.forEach(([, listener]) => listener(event)));
}

function setAppState(appState) {
  AppState.currentState = appState;
  emitEvent(AppState, 'change', appState);
}

/** Reports a size to each view in `container` that waits for one, including those that then appear. */
function layOutViews(container, measuredViews = new Set()) {
  const [view] = container.findAll(
    (node) => node.type === 'View' && node.props.onLayout && !measuredViews.has(node),
  );
  if (!view) return;
  act(() => view.props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 300, height: 160 } } }));
  layOutViews(container, measuredViews.add(view));
}

beforeEach(() => jest.clearAllMocks());

test('Onboarding changes the language and continues to Home as a guest', async () => {
  await launchApp(null, { isOnboarded: false });
  await userEvent.press(await screen.findByRole('radio', { name: '繁體中文' }));
  await pressButton(/訪客/);
  expect(await screen.findByText(/亞洲股市上揚/)).toBeOnTheScreen();
});

test('the line chart and the donut of Account draw paths once they have a size', async () => {
  await launchApp('account', { actions: [adoptSession()] });
  const { parent: lineChart } = (await screen.findByTestId('chartReadout')).parent;
  for (const chart of [lineChart, await screen.findByLabelText(/^Holdings chart/)]) {
    layOutViews(chart);
    const paths = chart.findAll((node) => node.type === 'skPath');
    expect(paths.length).toBeGreaterThan(2);
    expect(paths[0].props.path.getBounds().width).toBeGreaterThan(0);
  }
});

test("a member's sheet hides its content in the app switcher, and closes", async () => {
  await launchApp('account', { actions: [adoptSession()] });
  await pressButton('Balance by source');
  const sourceName = within(screen.UNSAFE_getByType(Modal)).getByText('Employer mandatory');

  setAppState('inactive');
  expect(sourceName).not.toBeVisible();
  setAppState('active');
  expect(sourceName).toBeVisible();

  await pressButton('Close');
  expect(sourceName).not.toBeOnTheScreen();
});

test('a form announces its errors on iOS, and asks before discarding input', async () => {
  await launchApp('goal');
  fireEvent.changeText(await screen.findByLabelText('Goal name'), 'Sabbatical');
  await pressButton('Save');
  await screen.findByText('Fill in this field.');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual(
    IS_IOS ? [['Target amount, Fill in this field.', { queue: true }]] : [],
  );

  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Goal name')).toHaveDisplayValue('Sabbatical');

  await pressButton('Back');
  await pressButton('Discard');
  expect(await screen.findByText('Latest news')).toBeOnTheScreen();
});

test('the biometric offer appears above a member screen, and is not a Modal on iOS', async () => {
  await launchApp('account', { actions: [adoptSession('authorizationCode')] });
  await screen.findByText('No, thanks', { includeHiddenElements: true });
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(IS_IOS ? 0 : 1);
});

test('the sign-in redirect, which Android also delivers as a deep link, does not navigate', async () => {
  await launchApp('account');
  await screen.findByText('Sign in to your account');

  emitEvent(Linking, 'url', { url: `${LINK_PREFIX}auth?code=code&state=state` });
  expect(screen.getByText('Sign in to your account')).toBeOnTheScreen();

  emitEvent(Linking, 'url', { url: `${LINK_PREFIX}disclosures` });
  expect(await screen.findByText('Investment involves risks')).toBeOnTheScreen();
});

test('a notification that launches the app opens its screen', async () => {
  const data = { kind: 'priceAlert', payload: { fundId: 'BMT-CAF' } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data } } },
  });
  await launchApp(null);
  expect(await screen.findByText('Key facts')).toBeOnTheScreen();
});
