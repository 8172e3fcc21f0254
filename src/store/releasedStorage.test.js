// Each file in src/testing/releases/ is the storage that a released version wrote, and is never edited.
import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query';

import { loadStore } from './loadStore';
import { getAccount } from '../services/accountService';
import { getAlerts } from '../services/alertService';
import { getFund, getFundPrices, getFunds } from '../services/fundService';
import { getNews } from '../services/newsService';
import { getSeminarRegistrations } from '../services/seminarService';
import { createFilePlatform } from '../testing/factsheetFixtures';
import { mockHttp } from '../testing/mockHttp';
import { GOAL, HOLDING, LEDGER_ENTRY, PORTFOLIO, SCENARIO } from '../testing/plannerFixtures';
import release from '../testing/releases/1.0.0.json';

const ALL_DATES = { startDate: '0001-01-01', endDate: '9999-12-31' };

const EXPECTED_USER_STATE = {
  favourites: { items: ['BMT-CAF', 'BMT-HKE'].map((fundId) => ({ fundId, addedAt: expect.any(String) })) },
  goal: { goal: GOAL },
  portfolios: { portfolios: [PORTFOLIO], holdings: [HOLDING] },
  scenarios: { scenarios: [SCENARIO] },
  settings: { language: 'zh-Hant', isOnboarded: true, areAmountsHidden: true },
};

const expectItem = (fields) => expect.arrayContaining([expect.objectContaining(fields)]);

async function openStorage({ storage, secureStore = {}, fileIds = [] }) {
  const platform = createFilePlatform({
    previousPlatform: {
      storage: { items: Object.entries(storage) },
      secureStore: { items: Object.entries(secureStore) },
      savedFiles: { fileIds },
    },
  });
  const store = await loadStore(platform);
  return store.dispatch((_dispatch, getState, services) => ({ ...services, getState }));
}

async function listAllEntries(ledger, cursor = 0) {
  const { items, nextCursor } = await ledger.listEntries(ALL_DATES, cursor);
  return nextCursor === null ? items : [...items, ...(await listAllEntries(ledger, nextCursor))];
}

beforeAll(() => {
  mockHttp({});
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(release.savedAt));
});

describe('the storage of version 1.0.0', () => {
  test('opens with every slice and the session, and loses no key', async () => {
    const { getState, credentials, flushState, platform } = await openStorage(release);
    await flushState();

    expect(getState()).toMatchObject({
      ...EXPECTED_USER_STATE,
      biometrics: { isEnabled: true },
      factsheets: {
        openedDates: { 'BMT-CAF': '2026-11-30' },
        savedCopies: [
          { id: release.fileIds[0], fundId: 'BMT-CAF', fileName: expect.stringMatching(/\.pdf$/) },
        ],
      },
      notifications: {
        permission: 'granted',
        disabledKinds: ['switch'],
        handledMessageKeys: ['message:1:2027-01-07T08:00:00.000Z'],
      },
      session: { mode: 'member', memberId: 'M1000001' },
    });
    expect(credentials.getAccessToken()).toBe(release.secureStore.accessToken);
    expect(await credentials.getDeviceToken()).toBe(release.secureStore.deviceToken);
    expect(await platform.storage.getAllKeys()).toEqual(expect.arrayContaining(Object.keys(release.storage)));
  });

  test('has every ledger entry and total, and accepts a new entry', async () => {
    const { ledger } = await openStorage(release);
    const entries = await listAllEntries(ledger);

    expect(new Set(entries.map(({ id }) => id)).size).toBe(261);
    expect(entries).toContainEqual(LEDGER_ENTRY);
    expect(entries.at(-1)).toMatchObject({ date: '2026-01-01', category: 'salary', note: '薪金' });
    // 10 incomes of 20,000 and 250 expenses of 58.50.
    expect(await ledger.getTotals(ALL_DATES)).toEqual({
      income: '200000',
      expense: '14625',
      fundBalance: '350000',
    });

    const newEntry = { ...LEDGER_ENTRY, id: 'entry-2', date: '2027-01-01' };
    await ledger.saveEntry(newEntry);
    expect(await listAllEntries(ledger)).toEqual([newEntry, ...entries]);
  });

  test.each([
    { endpoint: getAccount, expectedData: { member: { id: 'M1000001' } } },
    { endpoint: getAlerts, expectedData: { items: [{ threshold: '99.0000' }] } },
    { endpoint: getFund, queryArgs: 'BMT-CAF', expectedData: { nav: '17.8776' } },
    {
      endpoint: getFundPrices,
      queryArgs: { fundId: 'BMT-CAF', range: '1M' },
      expectedData: { items: expectItem({ date: '2026-12-07', nav: '17.3632' }) },
    },
    { endpoint: getFunds, expectedData: { items: expectItem({ id: 'BMT-CAF' }) } },
    {
      endpoint: getNews,
      queryArgs: { language: 'zh-Hant' },
      expectedData: { pages: [{ items: expectItem({ id: 'asian-markets-rise' }) }] },
    },
    {
      endpoint: getSeminarRegistrations,
      expectedData: expectItem({ id: 'market-outlook', registered: true }),
    },
  ])('has the cached response of $endpoint.name', async ({ endpoint, queryArgs, expectedData }) => {
    const { responseCache } = await openStorage(release);
    const cacheKey = defaultSerializeQueryArgs({ endpointName: endpoint.name, queryArgs });
    expect(await responseCache.read(cacheKey)).toMatchObject({ data: expectedData });
  });

  test("opens from a backup, which has no secure store, as a guest with the user's own data", async () => {
    const { getState, ledger } = await openStorage({ storage: release.storage });
    expect(getState()).toMatchObject({ ...EXPECTED_USER_STATE, session: { mode: 'guest' } });
    expect(await listAllEntries(ledger)).toHaveLength(261);
  });
});
