import { range } from 'd3-array';

import { loadStore } from './loadStore';
import {
  createPortfolio,
  holdingSaved,
  MAX_HOLDINGS_PER_PORTFOLIO,
  MAX_PORTFOLIO_COUNT,
  portfolioDeleted,
  selectPortfolios,
} from './portfoliosSlice';
import { mockHttp } from '../testing/mockHttp';
import { createTestPlatform } from '../testing/testPlatform';

const LONGEST_HOLDING = {
  fundId: 'f'.repeat(64),
  units: '99999999.9999',
  buyPrice: '99999.9999',
  buyDate: '2026-01-05',
};

beforeEach(() => {
  jest.useFakeTimers();
  mockHttp({});
});

async function loadFullPortfolios(platform, portfolioCount) {
  const store = await loadStore(platform);
  range(portfolioCount).forEach(() => {
    const portfolioId = store.dispatch(createPortfolio('𨋢'.repeat(40)));
    range(MAX_HOLDINGS_PER_PORTFOLIO).forEach(() =>
      store.dispatch(holdingSaved({ ...LONGEST_HOLDING, id: platform.crypto.generateUuid(), portfolioId })),
    );
  });
  await jest.advanceTimersByTimeAsync(100);
  return store;
}

test('portfolios at their limits are stored in under 300 kB and survive a restart', async () => {
  const platform = createTestPlatform();
  const store = await loadFullPortfolios(platform, MAX_PORTFOLIO_COUNT);
  expect(Buffer.byteLength(platform.storage.items.get('persist:portfolios'))).toBeLessThan(300_000);
  const restartedStore = await loadStore(createTestPlatform({ previousPlatform: platform }));
  expect(selectPortfolios(restartedStore.getState())).toEqual(selectPortfolios(store.getState()));
});

test('deleting a portfolio deletes its holdings and no others', async () => {
  const store = await loadFullPortfolios(createTestPlatform(), 2);
  const [deletedPortfolio, remainingPortfolio] = selectPortfolios(store.getState());
  store.dispatch(portfolioDeleted(deletedPortfolio.id));
  expect(store.getState().portfolios.holdings).toEqual(remainingPortfolio.holdings);
});
