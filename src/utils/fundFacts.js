import Big from 'big.js';

import { formatAmount, formatPercent } from './formatNumbers';

const EXAMPLE_INVESTMENT = 10_000;

const SIZE_UNITS = {
  en: [
    { divisor: 1e9, suffix: ' billion' },
    { divisor: 1e6, suffix: ' million' },
  ],
  'zh-Hant': [
    { divisor: 1e8, suffix: '億' },
    { divisor: 1e4, suffix: '萬' },
  ],
};

/** `915200000` → `HK$915.20 million` or `HK$9.15億`. */
export function formatFundSize(amount, language) {
  const { divisor = 1, suffix = '' } =
    SIZE_UNITS[language].find((unit) => Number(amount) >= unit.divisor) ?? {};
  return `${formatAmount(Big(amount).div(divisor))}${suffix}`;
}

/** Keeps every published decimal place of `expenseRatio`, a decimal string in percent. */
export function formatExpenseRatio(expenseRatio) {
  const [, fractionDigits = ''] = expenseRatio.split('.');
  return formatPercent(expenseRatio, { decimalPlaces: Math.max(2, fractionDigits.length) });
}

/** Formats what `expenseRatio` costs in a year on HK$10,000. */
export function formatYearlyCost(expenseRatio) {
  return formatAmount(Big(expenseRatio).times(EXAMPLE_INVESTMENT).div(100));
}
