import assert from 'node:assert/strict';
import { test } from 'node:test';

import { calculateCalendarYearReturns, calculateTrailingReturns } from './performance.js';

const createPrices = (navsByDate) => Object.entries(navsByDate).map(([date, nav]) => ({ date, nav }));

function summariseTrailingReturns(navsByDate) {
  return calculateTrailingReturns(createPrices(navsByDate)).map(
    ({ period, startDate, rateOfReturn, annualised }) => [period, startDate, rateOfReturn, annualised],
  );
}

test('calendar-year returns use the last price of each year and omit incomplete years', () => {
  const prices = createPrices({
    '2021-06-01': '9',
    '2021-12-31': '10',
    '2022-12-30': '8',
    '2023-01-03': '7',
    '2023-12-29': '9',
    '2024-12-30': '20',
  });
  assert.deepEqual(calculateCalendarYearReturns(prices), [
    { year: 2022, rateOfReturn: '-20.00' },
    { year: 2023, rateOfReturn: '12.50' },
  ]);
});

test('a year is complete with its price of 31 December', () => {
  const prices = createPrices({ '2023-12-31': '10', '2024-12-31': '10.1005' });
  assert.deepEqual(calculateCalendarYearReturns(prices), [{ year: 2024, rateOfReturn: '1.01' }]);
});

test('trailing returns start from the last price on or before startDate and are annualised from 1Y', () => {
  const navsByDate = {
    '2014-02-28': '5',
    '2019-02-28': '10',
    '2023-02-27': '16',
    '2023-08-29': '25',
    '2023-12-29': '20',
    '2024-01-29': '19',
    '2024-02-29': '20',
  };
  assert.deepEqual(summariseTrailingReturns(navsByDate), [
    ['1M', '2024-01-29', '5.26', false],
    ['6M', '2023-08-29', '-20.00', false],
    ['YTD', '2023-12-31', '0.00', false],
    ['1Y', '2023-02-28', '25.00', true],
    ['5Y', '2019-02-28', '14.87', true],
    ['Max', '2014-02-28', '14.87', true],
  ]);
});

test('a period that starts before the first price is omitted, and a short Max is not annualised', () => {
  assert.deepEqual(summariseTrailingReturns({ '2024-01-15': '10', '2024-03-15': '10.2' }), [
    ['1M', '2024-02-15', '2.00', false],
    ['Max', '2024-01-15', '2.00', false],
  ]);
});

test('a single price has no trailing return', () => {
  assert.deepEqual(summariseTrailingReturns({ '2024-01-15': '10' }), []);
});
