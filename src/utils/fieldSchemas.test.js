import {
  amountSchema,
  createNameSchema,
  createPercentSchema,
  createTextSchema,
  positiveAmountSchema,
} from './fieldSchemas';

const findErrorName = (schema, text) =>
  schema.validate(text).then(
    () => null,
    ({ message }) => message.key.split('.').at(-1),
  );

test.each(['20,000', 'HK$20,000.00', '２００００', ' 20000. '])('the amount %p is 20000', (text) => {
  expect(amountSchema.validateSync(text)).toBe('20000');
});

test.each([
  [undefined, 'required'],
  ['  ', 'required'],
  ['12,34', 'invalidNumber'],
  ['1e5', 'invalidNumber'],
  ['5%', 'invalidNumber'],
  ['-1', 'tooSmall'],
  ['0', null],
  ['1.005', 'tooManyDecimals'],
  ['1000000000.01', 'tooLarge'],
])('the amount %p has the error %p', async (text, expectedErrorName) => {
  expect(await findErrorName(amountSchema, text)).toBe(expectedErrorName);
});

test.each(['4.5', '4.5%', '４．５％', ' 4.50 % '])('the percentage %p is 4.5', (text) => {
  expect(createPercentSchema({ max: 20, decimalPlaces: 2 }).validateSync(text)).toBe('4.5');
});

test('a positive amount is not zero', async () => {
  expect(await findErrorName(positiveAmountSchema, '0.00')).toBe('notPositive');
});

test('text length counts code points', async () => {
  expect(await findErrorName(createTextSchema(200), '𨋢'.repeat(200))).toBeNull();
  expect(await findErrorName(createTextSchema(200), '字'.repeat(201))).toBe('tooLong');
});

test('a name is trimmed before it is checked', async () => {
  const schema = createNameSchema([{ name: 'Growth' }]);
  expect(await findErrorName(schema, ' Growth ')).toBe('duplicateName');
  expect(await findErrorName(schema, '　')).toBe('required');
});
