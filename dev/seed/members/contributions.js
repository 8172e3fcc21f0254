import Big from 'big.js';

const MANDATORY_PERCENT = 5;
const MAX_RELEVANT_INCOME = 30_000;
const ANNUAL_PAY_RISE = 0.04;

/**
 * Returns `getContributions(monthsAgo)`, the month's amounts by contribution source, for an employee whose
 * salary rose each year to `currentSalary`. `voluntary` is `{ fromMonthsAgo, employerPercent, employeePercent }`.
 */
export function createPayroll(currentSalary, voluntary) {
  return (monthsAgo) => {
    const salary = Big(currentSalary / (1 + ANNUAL_PAY_RISE) ** Math.floor(monthsAgo / 12)).round(-2);
    const relevantIncome = salary.gt(MAX_RELEVANT_INCOME) ? Big(MAX_RELEVANT_INCOME) : salary;
    const mandatoryAmount = relevantIncome.times(MANDATORY_PERCENT).div(100);
    const amounts = { employerMandatory: mandatoryAmount, employeeMandatory: mandatoryAmount };
    if (!voluntary || monthsAgo > voluntary.fromMonthsAgo) return amounts;
    return {
      ...amounts,
      employerVoluntary: salary.times(voluntary.employerPercent).div(100),
      employeeVoluntary: salary.times(voluntary.employeePercent).div(100),
    };
  };
}
