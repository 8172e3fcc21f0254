import { act, renderHook } from '@testing-library/react-native';
import { fetch } from 'expo/fetch';
import * as Linking from 'expo-linking';
import { Provider } from 'react-redux';

import { useOpenFactsheet } from './useOpenFactsheet';
import { linking } from '../platform/linking';
import { saveCopy } from '../store/factsheetCopyThunks';
import { selectHasNewEdition, selectSavedCopies } from '../store/factsheetsSlice';
import { loadStore } from '../store/loadStore';
import {
  COPY,
  createFilePlatform,
  createStreamedResponse,
  FACTSHEET,
  FUND,
} from '../testing/factsheetFixtures';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn(), canOpenURL: async () => false }));
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useFocusEffect: (effect) => require('react').useEffect(effect, [effect]),
}));

const TARGET = { fundId: FUND.id, factsheet: FACTSHEET };

const waitForAbort = (_url, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

async function renderOpener() {
  const platform = createFilePlatform({ linking });
  const store = await loadStore(platform);
  jest.useFakeTimers();
  const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
  const { result, unmount } = renderHook(useOpenFactsheet, { wrapper });
  /** Taps once, then lets `delayMs` pass. */
  const tapButton = (target = TARGET, delayMs = 1000) =>
    act(async () => {
      result.current.open(target);
      await jest.advanceTimersByTimeAsync(delayMs);
    });
  return { store, savedFiles: platform.savedFiles, result, unmount, tapButton };
}

beforeEach(() => {
  fetch.mockReset().mockImplementation(async () => createStreamedResponse());
  Linking.openURL.mockReset();
});
afterEach(() => jest.useRealTimers());

test('it opens at the page although canOpenURL is false, and stops reading where Range is ignored', async () => {
  const response = createStreamedResponse(['\r\n%P', 'DF-1.7', 'the rest of the file']);
  fetch.mockResolvedValue(response);
  await (await renderOpener()).tapButton();
  expect(Linking.openURL.mock.calls).toEqual([[`${FACTSHEET.documentUrl}#page=3`]]);
  expect(fetch.mock.calls[0][1].headers).toEqual({ Range: 'bytes=0-1023' });
  expect(response.body.getReader().read).toHaveBeenCalledTimes(2);
  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
});

test('a double tap opens once, whether or not the first tap has finished', async () => {
  const { tapButton } = await renderOpener();
  await tapButton(TARGET, 200);
  await tapButton();
  expect(Linking.openURL).toHaveBeenCalledTimes(1);

  fetch.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 1500, createStreamedResponse())),
  );
  await tapButton();
  await tapButton(TARGET, 5000);
  expect(Linking.openURL).toHaveBeenCalledTimes(2);
});

test.each([
  ['notPdf', async () => createStreamedResponse(['<html>'])],
  ['notPdf', async () => createStreamedResponse([])],
  ['fileMissing', async () => ({ ok: false, status: 404 })],
  ['unreachable', async () => ({ ok: false, status: 502 })],
  ['unreachable', () => Promise.reject(new Error('connection refused'))],
  ['timeout', waitForAbort],
])('%s opens no viewer within 10 s, and Retry then succeeds', async (errorCode, sendRequest) => {
  fetch.mockImplementationOnce(sendRequest);
  const { result, tapButton } = await renderOpener();
  await tapButton(TARGET, 10_000);
  expect(result.current.failure.errorCode).toBe(errorCode);
  expect(Linking.openURL).not.toHaveBeenCalled();

  await act(result.current.failure.retry);
  expect(result.current.failure).toBeUndefined();
  expect(Linking.openURL).toHaveBeenCalledTimes(1);
});

test('leaving the screen cancels the request, so no viewer opens over another screen', async () => {
  fetch.mockImplementation(waitForAbort);
  const { tapButton, unmount } = await renderOpener();
  await tapButton();
  unmount();
  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
});

test('an edition is new from when an earlier one was opened until it opens itself', async () => {
  const { store, result, tapButton } = await renderOpener();
  const earlierTarget = { ...TARGET, factsheet: { ...FACTSHEET, date: '2026-08-31' } };
  const checkIsNew = () => selectHasNewEdition(store.getState(), FUND);
  expect(checkIsNew()).toBe(false);
  await tapButton(earlierTarget);
  Linking.openURL.mockRejectedValueOnce(new Error('no activity found'));
  await tapButton();
  expect([result.current.failure.errorCode, checkIsNew()]).toEqual(['noViewer', true]);
  await tapButton();
  await tapButton(earlierTarget);
  expect(checkIsNew()).toBe(false);
});

test('a saved copy replaces an unreachable file, and the URL replaces a copy whose file is gone', async () => {
  const { store, savedFiles, tapButton } = await renderOpener();
  await store.dispatch(saveCopy(COPY));
  fetch.mockRejectedValueOnce(new Error('connection refused'));
  await tapButton();
  expect(savedFiles.open.mock.calls).toEqual([[COPY]]);

  savedFiles.fileIds.clear();
  await tapButton({ ...TARGET, prefersSavedCopy: true });
  expect(Linking.openURL).toHaveBeenCalledTimes(1);
  expect(selectSavedCopies(store.getState())).toEqual([]);
});
