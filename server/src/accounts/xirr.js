import { parseDay } from './timeSeries.js';

export const DAYS_PER_YEAR = 365;

// The solver works on the log rate, ln(1 + annual rate). It has no pole at -100%, and stays finite where a
// large change over a few days would overflow the annual rate.
const INITIAL_BRACKET_WIDTH = 0.1;
const BRACKET_GROWTH_FACTOR = 1.5;
const MAX_LOG_RATE = 20_000;
const TOLERANCE = 1e-10;
const MAX_ITERATION_COUNT = 200;

/** Returns the non-zero net `amounts` of each day, and their ascending `times` in years. */
function netFlowsByDay(flows) {
  const sortedFlows = flows.toSorted((left, right) => left.day - right.day);
  const times = [];
  const amounts = [];
  let netAmount = 0;
  for (let index = 0; index < sortedFlows.length; index += 1) {
    const { day, amount } = sortedFlows[index];
    netAmount += amount;
    const isLastOfDay = index === sortedFlows.length - 1 || sortedFlows[index + 1].day !== day;
    if (isLastOfDay && netAmount !== 0) {
      times.push(day / DAYS_PER_YEAR);
      amounts.push(netAmount);
      netAmount = 0;
    }
  }
  return { times, amounts };
}

/**
 * Evaluates ln(present value of receipts / present value of payments) and its slope. It has the same roots
 * as the net present value but is almost linear, so Newton's method needs few steps.
 */
function evaluateResidual({ times, amounts }, logRate) {
  // Discounting to this time keeps every exponent at or below zero.
  const referenceTime = times.at(logRate < 0 ? -1 : 0);
  let receipts = 0;
  let payments = 0;
  let receiptSlope = 0;
  let paymentSlope = 0;
  for (let index = 0; index < times.length; index += 1) {
    const years = referenceTime - times[index];
    const presentValue = amounts[index] * Math.exp(logRate * years);
    if (presentValue > 0) {
      receipts += presentValue;
      receiptSlope += presentValue * years;
    } else {
      payments -= presentValue;
      paymentSlope -= presentValue * years;
    }
  }
  return {
    logRate,
    residual: Math.log(receipts / payments),
    slope: receiptSlope / receipts - paymentSlope / payments,
  };
}

/** Searches outwards from `origin`, on both sides, for two evaluations whose residuals differ in sign. */
function findBracket(flows, origin) {
  const newtonDirection = origin.residual * origin.slope > 0 ? -1 : 1;
  const sides = [newtonDirection, -newtonDirection].map((direction) => ({ direction, inner: origin }));
  for (let width = INITIAL_BRACKET_WIDTH; width < MAX_LOG_RATE; width *= BRACKET_GROWTH_FACTOR) {
    for (const side of sides) {
      const outer = evaluateResidual(flows, side.direction * width);
      if (Math.sign(outer.residual) !== Math.sign(origin.residual)) return { inner: side.inner, outer };
      side.inner = outer;
    }
  }
  return null;
}

/** Runs Newton's method, and bisects where a step would leave the bracket or fails to halve. */
function refineRoot(flows, { inner, outer }) {
  let current = inner;
  let previousStep = Infinity;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    const newtonStep = -current.residual / current.slope;
    const newtonRate = current.logRate + newtonStep;
    const isConverging =
      (newtonRate - inner.logRate) * (newtonRate - outer.logRate) <= 0 &&
      Math.abs(newtonStep) <= previousStep / 2;
    const logRate = isConverging ? newtonRate : (inner.logRate + outer.logRate) / 2;
    previousStep = Math.abs(logRate - current.logRate);
    if (previousStep < TOLERANCE) return logRate;
    current = evaluateResidual(flows, logRate);
    if (Math.sign(current.residual) === Math.sign(inner.residual)) inner = current;
    else outer = current;
  }
  return current.logRate;
}

/**
 * Returns ln(1 + XIRR) of `flows` (`[{ day, amount }]` in any order), or null where there is no solution.
 * Of several solutions it returns the first that a search outwards from 0% brackets.
 */
export function solveLogRate(flows) {
  const netFlows = netFlowsByDay(flows);
  const { amounts } = netFlows;
  if (amounts.every((amount) => amount > 0) || amounts.every((amount) => amount < 0)) return null;
  const origin = evaluateResidual(netFlows, 0);
  if (origin.residual === 0) return 0;
  const bracket = findBracket(netFlows, origin);
  return bracket && refineRoot(netFlows, bracket);
}

/**
 * Returns the annual internal rate of return (actual/365) as a fraction, or null where no finite rate exists.
 * `cashFlows` is `[{ date: 'YYYY-MM-DD', amount }]` in any order; `amount` is negative for money paid in.
 */
export function calculateXirr(cashFlows) {
  const flows = cashFlows.map(({ date, amount }) => {
    const day = parseDay(date);
    if (Number.isInteger(day) && Number.isFinite(amount)) return { day, amount };
    throw new RangeError(`expected a YYYY-MM-DD date and a finite amount, received ${date} and ${amount}`);
  });
  const rate = Math.expm1(solveLogRate(flows) ?? NaN);
  return Number.isFinite(rate) ? rate : null;
}
