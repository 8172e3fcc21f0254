import { allocateByLargestRemainder } from '@banyan/domain/allocation';
import seedrandom from 'seedrandom';

import { MARKET_ASSETS } from './marketAssets.js';
import { VALUE_SCHEME } from '../funds/valueScheme.js';

const CASH = ['Cash and others', '現金及其他', 2];
const TOP_HOLDING_COUNT = 10;
const BASIS_POINTS = 10_000;

const formatAssets = (assets) =>
  assets
    .sort((left, right) => right[2] - left[2])
    .map(([name_en, name_zh, percent]) => ({ name_en, name_zh, percent: percent.toFixed(2) }));

/** Returns the figures of `fund`'s edition of `date`, which are the same on every call. */
export function generateKeyFacts({ id, scheme_id: schemeId, priceModel }, date) {
  const [fundRandom, editionRandom] = [seedrandom(id), seedrandom(`${id} ${date}`)];
  const addNoise = (value, spread = 0.12) => value * (1 + spread * (editionRandom() - 0.5));
  const weightTotal = Object.values(priceModel.weights).reduce((total, weight) => total + weight);
  const markets = Object.entries(priceModel.weights).map(([marketName, weight]) => ({
    ...MARKET_ASSETS[marketName],
    share: weight / weightTotal,
  }));

  const categories = [
    ...(markets.length === 1
      ? markets[0].sectors
      : markets.map(({ assetClass, share }) => [...assetClass, share * 100])),
    CASH,
  ];
  const allocation = allocateByLargestRemainder(
    BASIS_POINTS,
    categories.map(([, , percent]) => Math.round(addNoise(percent) * 100)),
  );
  const holdings = markets.flatMap(({ securities, share }) =>
    securities.map((security) => security.with(2, addNoise(security[2] * share))),
  );
  const isLowCost = priceModel.isDefaultStrategy || schemeId === VALUE_SCHEME.id;

  return {
    expenseRatio: addNoise((isLowCost ? 0.68 : 1.05) * (1 + 0.25 * fundRandom()), 0.03).toFixed(2),
    fundSize: (Math.round(addNoise(3000 + 90_000 * fundRandom())) * 100_000).toFixed(2),
    assetAllocation: formatAssets(
      categories.map((category, index) => category.with(2, allocation[index] / 100)),
    ),
    topHoldings: formatAssets(holdings).slice(0, TOP_HOLDING_COUNT),
  };
}
