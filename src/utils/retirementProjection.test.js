import fc from 'fast-check';

import { projectRetirement } from './retirementProjection';

const INPUTS = {
  currentAge: 63,
  retirementAge: 65,
  lifeExpectancy: 67,
  monthlySpending: 1000,
  currentSavings: 10_000,
  monthlyContribution: 100,
};

function simulateBalances(openingBalance, yearlyCashFlow, yearCount, { expectedReturn, inflation }) {
  const balances = [openingBalance];
  for (let year = 0; year < yearCount; year++)
    balances.push((balances[year] * (100 + expectedReturn)) / (100 + inflation) + yearlyCashFlow);
  return balances;
}

/** Works back from an empty account at the end of life, one year at a time. */
function simulateNeededSavings({
  retirementAge,
  lifeExpectancy,
  monthlySpending,
  expectedReturn,
  inflation,
}) {
  let balance = 0;
  for (let age = lifeExpectancy; age > retirementAge; age--)
    balance = ((balance + 12 * monthlySpending) * (100 + inflation)) / (100 + expectedReturn);
  return balance;
}

/** The tolerance is half a cent, plus the floating-point error of the simulation. */
function expectAmount(amount, expectedAmount) {
  expect(Math.abs(Number(amount) - expectedAmount)).toBeLessThanOrEqual(0.005 + expectedAmount * 1e-12);
}

test.each([
  [10, 0, { needed: '20826.45', projected: '14620.00', surplus: '-6206.45', realReturnPercent: '10.00' }],
  [3.3, 3.3, { needed: '24000.00', projected: '12400.00', surplus: '-11600.00', realReturnPercent: '0.00' }],
  [-10, 0, { needed: '28148.15', projected: '10380.00', surplus: '-17768.15', realReturnPercent: '-10.00' }],
])('a return of %d with inflation of %d gives the worked figures', (expectedReturn, inflation, expected) => {
  expect(projectRetirement({ ...INPUTS, expectedReturn, inflation })).toMatchObject(expected);
});

test('the formulas agree with a year-by-year simulation', () => {
  const amount = fc.nat(1e9).map((cents) => cents / 100);
  const rate = fc.integer({ min: -1000, max: 2000 }).map((basisPoints) => basisPoints / 100);
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.integer({ min: 18, max: 110 }), { minLength: 3, maxLength: 3 }),
      fc.record({ monthlySpending: amount, currentSavings: amount, monthlyContribution: amount }),
      fc.oneof(
        fc.tuple(rate, rate),
        rate.map((value) => [value, value]),
        fc.constant([19.99, 20]),
      ),
      (ages, amounts, [expectedReturn, inflation]) => {
        const [currentAge, retirementAge, lifeExpectancy] = [...ages].sort((left, right) => left - right);
        const inputs = { currentAge, retirementAge, lifeExpectancy, ...amounts, expectedReturn, inflation };
        const { needed, projected, yearlySavings } = projectRetirement(inputs);
        const balances = simulateBalances(
          inputs.currentSavings,
          12 * inputs.monthlyContribution,
          retirementAge - currentAge,
          inputs,
        );
        expectAmount(needed, simulateNeededSavings(inputs));
        expectAmount(projected, balances.at(-1));
        yearlySavings.forEach(({ age, savings }) => expectAmount(savings, balances[age - currentAge]));
      },
    ),
    { seed: 7, numRuns: 500 },
  );
});
