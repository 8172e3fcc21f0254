import { roundDecimal } from '@banyan/domain/decimals';

const MINUS_SIGN = '−';

function formatDecimal(value, { decimalPlaces, prefix = '', isSigned = false }) {
  const roundedValue = roundDecimal(value, decimalPlaces);
  const groupedDigits = roundedValue
    .replace('-', '')
    .replace(/^\d+/, (integerDigits) => integerDigits.replace(/\B(?=(\d{3})+$)/g, ','));
  const positiveSign = isSigned && Number(roundedValue) > 0 ? '+' : '';
  return `${Number(roundedValue) < 0 ? MINUS_SIGN : positiveSign}${prefix}${groupedDigits}`;
}

/** `1234.5` → `HK$1,234.50`. With `isSigned`, a positive amount has a plus sign. */
export function formatAmount(amount, { isSigned } = {}) {
  return formatDecimal(amount, { decimalPlaces: 2, prefix: 'HK$', isSigned });
}

/** `4.6` → `4.60%`. With `isSigned`, a positive percentage has a plus sign. */
export function formatPercent(percent, { isSigned, decimalPlaces = 2 } = {}) {
  return `${formatDecimal(percent, { decimalPlaces, isSigned })}%`;
}

/** `1.6` → `HK$1.6000`. */
export function formatPrice(price) {
  return formatDecimal(price, { decimalPlaces: 4, prefix: 'HK$' });
}

/** `1234.5` → `1,234.5000`. */
export function formatUnits(units) {
  return formatDecimal(units, { decimalPlaces: 4 });
}

const COMPACT_UNITS = {
  en: [
    { divisor: 1e9, suffix: 'B' },
    { divisor: 1e6, suffix: 'M' },
    { divisor: 1e3, suffix: 'k' },
  ],
  'zh-Hant': [
    { divisor: 1e8, suffix: '億' },
    { divisor: 1e4, suffix: '萬' },
  ],
};

/** Formats a chart axis value: `250000` → `250k` or `25萬`. Hermes on iOS has no compact notation. */
export function formatCompactNumber(value, language) {
  const { divisor = 1, suffix = '' } =
    COMPACT_UNITS[language].find((unit) => Math.abs(value) >= unit.divisor) ?? {};
  return `${Number((value / divisor).toFixed(3))}${suffix}`.replace('-', MINUS_SIGN);
}

/** Returns the key of TONES for a gain, a loss or no change. */
export function getChangeTone(change) {
  if (Number(change) === 0) return 'neutral';
  return Number(change) > 0 ? 'success' : 'error';
}
