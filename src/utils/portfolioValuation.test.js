import { calculateValuation } from './portfolioValuation';

const FUNDS = { priced: { nav: '11.0000' }, unpriced: { nav: null } };
const HOLDING = { fundId: 'priced', units: '100', buyPrice: '10' };

const valueHoldings = (...holdings) => calculateValuation(holdings, (fundId) => FUNDS[fundId]);

test('the return of several holdings is weighted by cost', () => {
  expect(valueHoldings(HOLDING, { ...HOLDING, units: '200', buyPrice: '20' })).toEqual({
    cost: '5000.00',
    value: '3300.00',
    gain: '-1700.00',
    returnPercent: '-34.00',
  });
});

test('the values of the holdings add up to the total', () => {
  const holding = { ...HOLDING, units: '1.005' };
  expect([valueHoldings(holding).value, valueHoldings(holding, holding).value]).toEqual(['11.06', '22.12']);
});

test('a cost that rounds to zero still has a return', () => {
  expect(valueHoldings({ ...HOLDING, units: '0.0001' })).toMatchObject({
    cost: '0.00',
    returnPercent: '10.00',
  });
});

test.each(['unpriced', 'deleted'])('one %s fund leaves only the cost', (fundId) => {
  expect(valueHoldings(HOLDING, { ...HOLDING, fundId })).toEqual({
    cost: '2000.00',
    value: null,
    gain: null,
    returnPercent: null,
  });
});
