// A day is an integer count of days since 1970-01-01. A time series is `{ days, values }`, days ascending.

import { LRUCache } from 'lru-cache';

const MILLISECONDS_PER_DAY = 86_400_000;

// Formatting a chart point's date costs more than valuing the account on it.
const dateCache = new LRUCache({
  max: 20_000,
  memoMethod: (day) => new Date(day * MILLISECONDS_PER_DAY).toISOString().slice(0, 10),
});

export function parseDay(date) {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function formatDay(day) {
  return dateCache.memo(day);
}

/** Returns the last value of a time series that is dated `day` or earlier, or undefined. */
export function findValueOnOrBefore({ days, values }, day) {
  let low = 0;
  let high = days.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (days[middle] <= day) low = middle + 1;
    else high = middle;
  }
  return low === 0 ? undefined : values[low - 1];
}
