import { roundDecimal } from '@banyan/domain/decimals';
import Big from 'big.js';

const MONTHS_PER_YEAR = 12;
const SIGNIFICANT_DIGITS = 30;

/** Returns `(1 + rate) ^ year` for each year from 0 to `yearCount`. `Big#pow` would keep thousands of digits. */
function listGrowthFactors(rate, yearCount) {
  const factors = [Big(1)];
  while (factors.length <= yearCount)
    factors.push(rate.plus(1).times(factors.at(-1)).prec(SIGNIFICANT_DIGITS));
  return factors;
}

/** Returns the final value of 1 paid at the end of each of `yearCount` years, over which 1 grows to `growthFactor`. */
function calculateAnnuityValue(rate, yearCount, growthFactor) {
  return rate.eq(0) ? Big(yearCount) : growthFactor.minus(1).div(rate);
}

function calculateNeededSavings({ retirementAge, lifeExpectancy, monthlySpending }, realReturn) {
  const yearCount = lifeExpectancy - retirementAge;
  const growthFactor = listGrowthFactors(realReturn, yearCount).at(-1);
  const annuityValue = calculateAnnuityValue(realReturn, yearCount, growthFactor);
  return roundDecimal(annuityValue.times(monthlySpending).times(MONTHS_PER_YEAR).div(growthFactor));
}

function listYearlySavings({ currentAge, retirementAge, currentSavings, monthlyContribution }, realReturn) {
  const yearlyContribution = Big(monthlyContribution).times(MONTHS_PER_YEAR);
  return listGrowthFactors(realReturn, retirementAge - currentAge).map((growthFactor, year) => {
    const contributionValue = calculateAnnuityValue(realReturn, year, growthFactor).times(yearlyContribution);
    return {
      age: currentAge + year,
      savings: roundDecimal(growthFactor.times(currentSavings).plus(contributionValue)),
    };
  });
}

/**
 * Projects a retirement in today's money from the calculator's numeric `inputs`, whose rates are in percent.
 * Amounts are decimal strings; a negative `surplus` is a shortfall.
 */
export function projectRetirement(inputs) {
  const { expectedReturn, inflation } = inputs;
  const realReturn = Big(expectedReturn).plus(100).div(Big(inflation).plus(100)).minus(1);
  const needed = calculateNeededSavings(inputs, realReturn);
  const yearlySavings = listYearlySavings(inputs, realReturn);
  const projected = yearlySavings.at(-1).savings;
  return {
    needed,
    projected,
    surplus: roundDecimal(Big(projected).minus(needed)),
    realReturnPercent: roundDecimal(realReturn.times(100)),
    yearlySavings,
  };
}
