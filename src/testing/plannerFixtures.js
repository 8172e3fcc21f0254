import { saveLedgerEntry } from '../services/ledgerService';
import { goalSaved } from '../store/goalSlice';
import { holdingSaved, portfoliosSlice } from '../store/portfoliosSlice';
import { scenarioSaved } from '../store/scenariosSlice';

export const GOAL = {
  id: 'goal-1',
  name: 'Retire by the sea',
  targetAmount: '1000000',
  targetDate: '2060-01-01',
  creationDate: '2026-01-01',
};

export const LEDGER_ENTRY = {
  id: 'entry-1',
  date: '2026-08-15',
  kind: 'fundBalance',
  amount: '350000',
  category: 'fundBalance',
  note: 'Annual statement',
};

export const PORTFOLIO = { id: 'portfolio-1', name: 'Growth idea', createdAt: '2026-01-02T03:04:05.000Z' };

export const HOLDING = {
  id: 'holding-1',
  portfolioId: PORTFOLIO.id,
  fundId: 'BMT-CAF',
  units: '100',
  buyPrice: '10',
  buyDate: '2026-01-02',
};

export const SCENARIO = {
  id: 'scenario-1',
  name: 'Stop at 60',
  inputs: {
    currentAge: 40,
    retirementAge: 60,
    lifeExpectancy: 90,
    monthlySpending: 20000,
    currentSavings: 500000,
    monthlyContribution: 5000,
    expectedReturn: 5,
    inflation: 2.5,
  },
};

export const savePlannerRecords = () => async (dispatch) => {
  dispatch(goalSaved(GOAL));
  dispatch(portfoliosSlice.actions.portfolioCreated(PORTFOLIO));
  dispatch(holdingSaved(HOLDING));
  dispatch(scenarioSaved(SCENARIO));
  await dispatch(saveLedgerEntry.initiate({ entry: LEDGER_ENTRY })).unwrap();
};
