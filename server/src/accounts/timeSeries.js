// A day is an integer count of days since 1970-01-01. A time series is `{ days, values }`, days ascending.

const MILLISECONDS_PER_DAY = 86_400_000;

export function parseDay(date) {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function formatDay(day) {
  return new Date(day * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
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
