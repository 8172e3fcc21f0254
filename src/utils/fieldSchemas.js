import { parseDecimal } from '@banyan/domain/decimals';
import Big from 'big.js';
import { string } from 'yup';

const MAX_NAME_LENGTH = 40;
const MAX_AMOUNT = 1e9;

const createMessage = (errorName, values) => ({ key: `forms.errors.${errorName}`, values });
const formatLimit = (limit) => limit.toLocaleString('en-US').replace('-', '−');

function findDecimalError(text, { min, max, decimalPlaces }) {
  if (!text) return createMessage('required');
  const decimal = parseDecimal(text);
  if (decimal === null) return createMessage(decimalPlaces === 0 ? 'notInteger' : 'invalidNumber');
  const value = Big(decimal);
  if (min === undefined && value.lte(0)) return createMessage('notPositive');
  if (min !== undefined && value.lt(min)) return createMessage('tooSmall', { min: formatLimit(min) });
  if (value.gt(max)) return createMessage('tooLarge', { max: formatLimit(max) });
  if (value.eq(value.round(decimalPlaces))) return null;
  return createMessage(decimalPlaces === 0 ? 'notInteger' : 'tooManyDecimals', { decimalPlaces });
}

/**
 * Returns the schema of a typed number, which casts to a plain decimal string.
 * `limits` is `{ min, max, decimalPlaces }`; without `min` the number must be above zero.
 */
export function createDecimalSchema(limits) {
  return string()
    .transform((text) => parseDecimal(text) ?? text.trim())
    .test('decimal', (text, { createError }) => {
      const message = findDecimalError(text, limits);
      return message ? createError({ message }) : true;
    });
}

export const amountSchema = createDecimalSchema({ min: 0, max: MAX_AMOUNT, decimalPlaces: 2 });
export const positiveAmountSchema = createDecimalSchema({ max: MAX_AMOUNT, decimalPlaces: 2 });

/** Returns the schema of trimmed text. `maxLength` counts code points, since some Cantonese characters are two units. */
export function createTextSchema(maxLength) {
  return string()
    .trim()
    .test('maxLength', createMessage('tooLong', { maxLength }), (text = '') => [...text].length <= maxLength);
}

/** Returns the schema of a name that none of `namedRecords` has. */
export function createNameSchema(namedRecords = []) {
  return createTextSchema(MAX_NAME_LENGTH)
    .required(createMessage('required'))
    .notOneOf(
      namedRecords.map(({ name }) => name),
      createMessage('duplicateName'),
    );
}
