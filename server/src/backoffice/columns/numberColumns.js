import { parseDecimal } from '@banyan/domain/decimals';
import Big from 'big.js';

import { CellError } from '../importErrors.js';

const PLAIN_DECIMAL_PATTERN = /^\d+(\.\d+)?$/;
const AMBIGUOUS_MARK_PATTERN = /^[^\d.,]*[1-9]\d{0,2}[.,]\d{3}\D*$/;
const SCIENTIFIC_PATTERN = /^-?\d(?:\.(?<fraction>\d+))?e(?<exponent>[+-]?\d\d?)$/i;
const PERCENT_SIGN_PATTERN = /[%％]$/;
const MAX_NUMBER_LENGTH = 60;
// Digits beyond these are binary floating-point error, as in 288.05999999999995.
const RELIABLE_DIGIT_COUNT = 14;

/** Returns the decimal mark, `.` or `,`, where `text` is a number under only that one. */
export function getDecimalMarkEvidence(text) {
  const decimalMarks = ['.', ','].filter(
    (mark) => parseWithMark(text.replace(PERCENT_SIGN_PATTERN, ''), mark) !== null,
  );
  return decimalMarks.length === 1 ? decimalMarks[0] : undefined;
}

function parseWithMark(text, decimalMark) {
  if (text.length > MAX_NUMBER_LENGTH) return null;
  const pointText = decimalMark === ',' ? text.replace(/[.,]/g, (mark) => (mark === ',' ? '.' : ',')) : text;
  if (PLAIN_DECIMAL_PATTERN.test(pointText)) return pointText;
  const { fraction = '', exponent } = SCIENTIFIC_PATTERN.exec(pointText)?.groups ?? {};
  // Excel writes 1234567 in a narrow column as 1.23E+06, so the mantissa must have every integer digit.
  if (exponent) return Number(exponent) <= fraction.length ? Big(pointText).toFixed() : null;
  return parseDecimal(
    pointText
      .replace(/^\((.*)\)$/, '-$1')
      .replace(/(?<=\d)['’]/g, ',')
      .replace(/\s*HKD$/i, ''),
  );
}

function parseNumber(text, { decimalMark }) {
  if (!decimalMark && AMBIGUOUS_MARK_PATTERN.test(text)) {
    throw new CellError(
      'is ambiguous: the file does not show whether its decimal mark is a point or a comma; remove the thousands separator or add a trailing 0',
    );
  }
  const value = parseWithMark(text, decimalMark);
  if (value !== null) return value;
  if (SCIENTIFIC_PATTERN.test(text.replace(',', '.'))) {
    throw new CellError('is in scientific notation, which drops digits; format the column as Number');
  }
  if (!getDecimalMarkEvidence(text)) throw new CellError('is not a number');
  throw new CellError(`is not a number with the file's decimal mark, "${decimalMark}"`);
}

function limitScale(value, scale) {
  const pointIndex = value.indexOf('.');
  if (pointIndex < 0 || value.length - pointIndex - 1 <= scale) return value;
  const roundedValue = Big(value).round(scale);
  if (roundedValue.eq(Big(value).prec(RELIABLE_DIGIT_COUNT))) return roundedValue.toFixed();
  throw new CellError(scale === 0 ? 'is not a whole number' : `has more than ${scale} decimal places`);
}

/** A decimal string with at most `scale` places, from `min` (by default, above zero) to `max` inclusive. */
export function defineDecimal({ scale, min, max }) {
  return {
    usesDecimalMark: true,
    parse(text, format) {
      const value = limitScale(parseNumber(text, format), scale);
      if (min === undefined && Number(value) <= 0) throw new CellError('must be greater than 0');
      if (Number(value) < min) throw new CellError(`must be at least ${min}`);
      if (Number(value) > max) throw new CellError(`must be at most ${max}`);
      return value;
    },
  };
}

/** A whole number from `min` to `max` inclusive. */
export function defineInteger({ min, max }) {
  const columnType = defineDecimal({ scale: 0, min, max });
  return { ...columnType, parse: (text, format) => Number(columnType.parse(text, format)) };
}

/** A decimal string in percent, with or without `%`. */
export function definePercent({ scale, min = 0, max = 100 }) {
  const columnType = defineDecimal({ scale, min, max });
  return {
    ...columnType,
    parse: (text, format) => columnType.parse(text.replace(PERCENT_SIGN_PATTERN, ''), format),
  };
}
