import { group } from 'd3-array';

import { getSeriesColor } from '../theme';

// An allocation is `[{ fundId, percent }]`: an account's holdings or direction, or the targets of a switch.

export function listFundIds(...allocations) {
  return [...new Set(allocations.flat().map((item) => item.fundId))];
}

/** Returns the percentage of `fundId` in `allocation`, or undefined. */
export function findPercent(allocation, fundId) {
  return allocation.find((item) => item.fundId === fundId)?.percent;
}

/** Returns `funds` with `getFundColor`, which gives a fund the same colour in each of `allocations`. */
export function addFundColors(funds, allocations) {
  const fundIds = listFundIds(...allocations);
  return { ...funds, getFundColor: (fundId) => getSeriesColor(fundIds.indexOf(fundId)) };
}

/** Returns `funds` whose `getFundName` adds the scheme where two funds of `allocation` have the same name. */
export function disambiguateFundNames(funds, allocation) {
  const itemsByName = group(allocation, ({ fundId }) => funds.getFundName(fundId));
  function getFundName(fundId) {
    const fundName = funds.getFundName(fundId);
    return itemsByName.get(fundName)?.length > 1 ? funds.getUniqueFundName(fundId) : fundName;
  }
  return { ...funds, getFundName };
}

/** Returns the `segments` of an AllocationBar or a DonutChart. `funds` is a result of `addFundColors`. */
export function buildSegments(allocation, funds) {
  return allocation.map(({ fundId, percent }) => ({
    label: funds.getFundName(fundId),
    value: Number(percent),
    color: funds.getFundColor(fundId),
  }));
}
