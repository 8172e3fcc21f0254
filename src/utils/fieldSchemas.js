import { findDecimalError, parseDecimal } from '@banyan/domain/decimals';
import { string } from 'yup';

const MAX_NAME_LENGTH = 40;
const MAX_AMOUNT = 1e9;

const createMessage = (errorName, values) => ({ key: `forms.errors.${errorName}`, values });
const formatLimit = (limit) => limit?.toLocaleString('en-US').replace('-', '−');

/** Returns the schema of a typed number within the `limits` of `findDecimalError`. It casts to a decimal string. */
export function createDecimalSchema(limits) {
  const messageValues = { ...limits, min: formatLimit(limits.min), max: formatLimit(limits.max) };
  return string()
    .transform((text) => parseDecimal(text) ?? text)
    .test('decimal', (text, { createError }) => {
      const errorName = findDecimalError(text, limits);
      return errorName ? createError({ message: createMessage(errorName, messageValues) }) : true;
    });
}

/** As `createDecimalSchema`, for a number that may be typed with its percent sign. */
export function createPercentSchema(limits) {
  return string()
    .transform((text) => text.replace(/[%％]\s*$/, ''))
    .concat(createDecimalSchema(limits));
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
