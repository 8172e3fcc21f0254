import seedrandom from 'seedrandom';

const WEEKDAYS_PER_YEAR = 260;

// `volatility` is percent a year. `correlation` is with a shock that all markets share.
const MARKETS = [
  { name: 'globalEquity', volatility: 14, correlation: 0.85 },
  { name: 'hongKongEquity', volatility: 21, correlation: 0.7 },
  { name: 'bond', volatility: 4, correlation: 0.1 },
  { name: 'cash', volatility: 0, correlation: 0 },
];

// Percent returns in the order of MARKETS, oldest year first.
const ANNUAL_RETURNS = [
  [-18, -16, 9, 0.6],
  [28, 36, 7, 0.1],
  [12, 14, 5, 0.1],
  [8, 7, -3, 1.2],
  [17, 33, 3, 2.6],
  [8, 36, 6, 2.4],
  [-40, -47, 4, 1],
  [28, 50, 4, 0.1],
  [10, 7, 4, 0.1],
  [-7, -19, 4, 0.1],
  [14, 22, 3, 0.1],
  [22, 5, -3, 0.1],
  [3, 3, 1, 0.1],
  [-2, -6, -2, 0.1],
  [6, 2, 1, 0.1],
  [21, 37, 6, 0.2],
  [-10, -13, -1, 0.6],
  [24, 12, 6, 1.1],
  [13, 9, 8, 0.5],
  [17, -14, -4, 0.1],
  [-19, -16, -14, 0.4],
  [20, -13, 5, 3.2],
  [15, 17, -1, 3.4],
  [13, 24, 5, 2.2],
  [9, 12, 3, 1.8],
];

// The history ends with a calm, steady fall in Hong Kong equities, so that a recent purchase is at a loss.
const SEGMENTS = [
  ...ANNUAL_RETURNS.map((returns) => ({ returns, dayCount: WEEKDAYS_PER_YEAR, volatilityScale: 1 })),
  { returns: [0.8, -4, 0.3, 0.1], dayCount: 17, volatilityScale: 0.4 },
  { returns: [0.4, -1.5, 0.1, 0.02], dayCount: 3, volatilityScale: 0.4 },
];

export const MARKET_DAY_COUNT = SEGMENTS.reduce((total, { dayCount }) => total + dayCount, 0);

/** Returns a daily log return for each market day, of 1% annual volatility. Each segment's sum is zero. */
export function generateShocks(seed) {
  const random = seedrandom.alea(seed);
  // Box–Muller transform.
  const drawNormal = () => Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  return SEGMENTS.flatMap(({ dayCount, volatilityScale }) => {
    const samples = Array.from({ length: dayCount }, drawNormal);
    const mean = samples.reduce((total, sample) => total + sample) / dayCount;
    return samples.map((sample) => ((sample - mean) * volatilityScale) / 100 / Math.sqrt(WEEKDAYS_PER_YEAR));
  });
}

/** Returns each market's MARKET_DAY_COUNT daily log returns, oldest first, keyed by its name. */
export function generateMarketReturns() {
  const sharedShocks = generateShocks('shared');
  const entries = MARKETS.map(({ name, volatility, correlation }, marketIndex) => {
    const drifts = SEGMENTS.flatMap(({ returns, dayCount }) =>
      Array(dayCount).fill(Math.log1p(returns[marketIndex] / 100) / dayCount),
    );
    const logReturns = generateShocks(name).map((ownShock, dayIndex) => {
      const shock = correlation * sharedShocks[dayIndex] + Math.sqrt(1 - correlation ** 2) * ownShock;
      return drifts[dayIndex] + volatility * shock;
    });
    return [name, logReturns];
  });
  return Object.fromEntries(entries);
}
