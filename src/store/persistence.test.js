import { loadStore } from './loadStore';
import { amountVisibilityToggled, selectAreAmountsHidden, selectLanguage } from './settingsSlice';
import { retryFailedWrites, selectHasFailedWrites } from './storageStatusSlice';
import { mockHttp } from '../testing/mockHttp';
import { createTestPlatform } from '../testing/testPlatform';

beforeEach(() => {
  jest.useFakeTimers();
  mockHttp({});
});

async function createPlatformWithHiddenAmounts() {
  const previousPlatform = createTestPlatform();
  (await loadStore(previousPlatform)).dispatch(amountVisibilityToggled());
  await jest.advanceTimersByTimeAsync(100);
  return createTestPlatform({ previousPlatform });
}

test('a rejected read writes nothing, and the next attempt loads the stored state', async () => {
  const platform = await createPlatformWithHiddenAmounts();
  platform.storage.getItem.mockRejectedValueOnce(new Error('database is locked'));
  await expect(loadStore(platform)).rejects.toThrow('database is locked');
  await jest.advanceTimersByTimeAsync(10_000);
  expect(platform.storage.setItem).not.toHaveBeenCalled();
  expect(selectAreAmountsHidden((await loadStore(platform)).getState())).toBe(true);
});

test('a stored key that reads as absent is a failure, not a new installation', async () => {
  const platform = await createPlatformWithHiddenAmounts();
  platform.storage.getItem.mockResolvedValue(null);
  await expect(loadStore(platform)).rejects.toThrow('returned no value');
  await jest.advanceTimersByTimeAsync(10_000);
  expect(platform.storage.setItem).not.toHaveBeenCalled();
});

test('a read that takes 6 s loads the stored state', async () => {
  const platform = await createPlatformWithHiddenAmounts();
  platform.storage.getItem.mockImplementation(
    (key) =>
      new Promise((resolve) => setTimeout(() => resolve(platform.storage.items.get(key) ?? null), 6000)),
  );
  const storePromise = loadStore(platform);
  await jest.advanceTimersByTimeAsync(30_000);
  expect(selectAreAmountsHidden((await storePromise).getState())).toBe(true);
});

test('a failed write is reported until a retry stores it', async () => {
  const platform = createTestPlatform();
  const store = await loadStore(platform);
  await jest.advanceTimersByTimeAsync(100);
  platform.storage.setItem.mockRejectedValueOnce(new Error('disk full'));
  store.dispatch(amountVisibilityToggled());
  await jest.advanceTimersByTimeAsync(100);
  expect(selectHasFailedWrites(store.getState())).toBe(true);

  await store.dispatch(retryFailedWrites());
  expect(selectHasFailedWrites(store.getState())).toBe(false);
  const restartedStore = await loadStore(createTestPlatform({ previousPlatform: platform }));
  expect(selectAreAmountsHidden(restartedStore.getState())).toBe(true);
});

test.each(['zh-HK', 'zh-TW', 'yue-Hant-HK'])(
  'the device locale %s preselects Traditional Chinese',
  async (tag) => {
    const store = await loadStore(createTestPlatform({ locale: { getLanguageTag: () => tag } }));
    expect(selectLanguage(store.getState())).toBe('zh-Hant');
  },
);
