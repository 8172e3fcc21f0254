import { object } from 'yup';

import { amountSchema, createDecimalSchema, createPercentSchema } from '../../utils/fieldSchemas';

const ageSchema = createDecimalSchema({ min: 18, max: 110, decimalPlaces: 0 });
const rateSchema = createPercentSchema({ min: -10, max: 20, decimalPlaces: 2 });

/** Returns the schema of an age above that in `earlierFieldName`. An age that is itself invalid is not compared. */
function createLaterAgeSchema(earlierFieldName, message) {
  return ageSchema.when(earlierFieldName, ([earlierAge], schema) =>
    schema.test('order', message, (age) => {
      const areComparable = ageSchema.isValidSync(age) && ageSchema.isValidSync(earlierAge);
      return !areComparable || Number(age) > Number(earlierAge);
    }),
  );
}

export const calculatorSchema = object({
  currentAge: ageSchema,
  retirementAge: createLaterAgeSchema('currentAge', 'calculator.errors.retirementAge'),
  lifeExpectancy: createLaterAgeSchema('retirementAge', 'calculator.errors.lifeExpectancy'),
  monthlySpending: amountSchema,
  currentSavings: amountSchema,
  monthlyContribution: amountSchema,
  expectedReturn: rateSchema,
  inflation: rateSchema,
});

const mapValues = (record, convertValue) =>
  Object.fromEntries(Object.entries(record).map(([name, value]) => [name, convertValue(value)]));

/** Converts valid form `values` to the inputs of `projectRetirement`. */
export const parseInputs = (values) => mapValues(calculatorSchema.cast(values), Number);

export const formatInputs = (inputs) => mapValues(inputs, String);
