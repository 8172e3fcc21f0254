import { calculatorSchema } from './calculatorSchema';

const BOUNDARY_VALUES = {
  currentAge: '18',
  retirementAge: '19',
  lifeExpectancy: '110',
  monthlySpending: '0',
  currentSavings: '0',
  monthlyContribution: '0',
  expectedReturn: '−10',
  inflation: '20',
};

test.each([
  [{}, []],
  [{ currentAge: '17' }, ['currentAge']],
  [{ currentAge: '18.5' }, ['currentAge']],
  [{ currentAge: undefined }, ['currentAge']],
  [{ currentAge: '１９' }, ['retirementAge']],
  [{ retirementAge: '110' }, ['lifeExpectancy']],
  [{ lifeExpectancy: '111' }, ['lifeExpectancy']],
  [{ expectedReturn: '-10.01', inflation: '20.01' }, ['expectedReturn', 'inflation']],
])('the boundary values with %j have errors in %j', async (overrides, expectedFieldNames) => {
  const errors = await calculatorSchema
    .validate({ ...BOUNDARY_VALUES, ...overrides }, { abortEarly: false })
    .then(
      () => [],
      ({ inner }) => inner,
    );
  expect(errors.map(({ path }) => path)).toEqual(expectedFieldNames);
});
