import { createSelector, createSlice } from '@reduxjs/toolkit';

// Together these keep the stored slice under 300 kB.
export const MAX_PORTFOLIO_COUNT = 20;
export const MAX_HOLDINGS_PER_PORTFOLIO = 50;

/** A portfolio is `{ id, name, createdAt }` and a holding `{ id, portfolioId, fundId, units, buyPrice, buyDate }`. */
export const portfoliosSlice = createSlice({
  name: 'portfolios',
  initialState: { portfolios: [], holdings: [] },
  reducers: {
    portfolioCreated(state, { payload: portfolio }) {
      state.portfolios.push(portfolio);
    },
    portfolioRenamed(state, { payload: { portfolioId, name } }) {
      state.portfolios.find(({ id }) => id === portfolioId).name = name;
    },
    portfolioDeleted(state, { payload: portfolioId }) {
      state.portfolios = state.portfolios.filter(({ id }) => id !== portfolioId);
      state.holdings = state.holdings.filter((holding) => holding.portfolioId !== portfolioId);
    },
    holdingSaved({ holdings }, { payload: holding }) {
      const index = holdings.findIndex(({ id }) => id === holding.id);
      if (index === -1) holdings.push(holding);
      else holdings[index] = holding;
    },
    holdingRemoved(state, { payload: holdingId }) {
      state.holdings = state.holdings.filter(({ id }) => id !== holdingId);
    },
  },
  selectors: {
    /** Returns the portfolios, each with its `holdings`. */
    selectPortfolios: createSelector(
      [(state) => state.portfolios, (state) => state.holdings],
      (portfolios, holdings) =>
        portfolios.map((portfolio) => ({
          ...portfolio,
          holdings: holdings.filter(({ portfolioId }) => portfolioId === portfolio.id),
        })),
    ),
  },
});

export const { portfolioRenamed, portfolioDeleted, holdingSaved, holdingRemoved } = portfoliosSlice.actions;
export const { selectPortfolios } = portfoliosSlice.selectors;

/** Adds an empty portfolio and returns its ID. */
export const createPortfolio =
  (name) =>
  (dispatch, _getState, { platform }) => {
    const id = platform.crypto.generateUuid();
    dispatch(portfoliosSlice.actions.portfolioCreated({ id, name, createdAt: new Date().toISOString() }));
    return id;
  };
