import { formatDate } from './formatDates';
import { formatAmount, formatCompactNumber, formatPercent, formatPrice, formatUnits } from './formatNumbers';

test('amounts have HK$, digit groups and 2 places, beyond the precision of a float', () => {
  expect(formatAmount('12345678.9')).toBe('HK$12,345,678.90');
  expect(formatAmount('90071992547409.935')).toBe('HK$90,071,992,547,409.94');
});

test('gains and losses have a sign, and zero has none', () => {
  expect(['1', '-1', '-0.001'].map((value) => formatAmount(value, { isSigned: true }))).toEqual([
    '+HK$1.00',
    '−HK$1.00',
    'HK$0.00',
  ]);
  expect(formatPercent('4.6', { isSigned: true })).toBe('+4.60%');
});

test('prices and units have 4 places', () => {
  expect([formatPrice('1.6'), formatUnits('151202.6105')]).toEqual(['HK$1.6000', '151,202.6105']);
});

test('axis values use the units of each language', () => {
  expect([formatCompactNumber(250_000, 'en'), formatCompactNumber(250_000, 'zh-Hant')]).toEqual([
    '250k',
    '25萬',
  ]);
});

test.each(['Asia/Hong_Kong', 'America/Vancouver'])('a calendar date is unchanged in %s', (zone) => {
  expect(formatDate('2024-02-29', 'en', 'date', zone)).toBe('29 Feb 2024');
  expect(formatDate('2024-02-29', 'zh-Hant', 'date', zone)).toBe('2024年2月29日');
});

test('a weekday does not depend on Intl.DateTimeFormat#formatToParts', () => {
  const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockReturnValue([]);
  expect(formatDate('2027-01-10', 'zh-Hant', 'weekdayDate')).toBe('2027年1月10日（週日）');
  expect(formatDate('2027-01-11', 'en', 'weekdayDate')).toBe('Mon, 11 Jan 2027');
  formatToParts.mockRestore();
});
