import { sumDecimals } from '@banyan/domain/decimals';

// An entry is at most 1.4 kB of JSON, so a page is at most 350 kB.
export const MAX_PAGE_ENTRY_COUNT = 250;

const sumAmounts = (entries, kind) =>
  sumDecimals(entries.filter((entry) => entry.kind === kind).map((entry) => entry.amount)).toFixed();

/** Returns the totals `{ income, expense, fundBalance }` of `entries`, which are newest first. */
export function calculateTotals(entries) {
  return {
    income: sumAmounts(entries, 'income'),
    expense: sumAmounts(entries, 'expense'),
    fundBalance: entries.find((entry) => entry.kind === 'fundBalance')?.amount ?? null,
  };
}

/** Returns the latest fund balance in `totalsList`, which is newest first, or null. */
export function findFundBalance(totalsList) {
  return totalsList.find((totals) => totals.fundBalance !== null)?.fundBalance ?? null;
}

/** Merges the totals of consecutive runs of entries, newest first. */
export function mergeTotals(totalsList) {
  return {
    income: sumDecimals(totalsList.map((totals) => totals.income)).toFixed(),
    expense: sumDecimals(totalsList.map((totals) => totals.expense)).toFixed(),
    fundBalance: findFundBalance(totalsList),
  };
}

export const omitEntry = (entries, { id }) => entries.filter((entry) => entry.id !== id);

/** Returns `entries` with `entry` as the newest of its date. An entry whose date is unchanged keeps its index. */
export function upsertEntry(entries, entry) {
  if (entries.some(({ id, date }) => id === entry.id && date === entry.date))
    return entries.map((candidate) => (candidate.id === entry.id ? entry : candidate));
  const otherEntries = omitEntry(entries, entry);
  return [
    ...otherEntries.filter(({ date }) => date > entry.date),
    entry,
    ...otherEntries.filter(({ date }) => date <= entry.date),
  ];
}

/** Returns the entry lists of the zero, one or two pages that hold the `entries` of a changed page. */
export function splitPage(entries) {
  if (entries.length === 0) return [];
  if (entries.length <= MAX_PAGE_ENTRY_COUNT) return [entries];
  const middleIndex = Math.floor(entries.length / 2);
  return [entries.slice(0, middleIndex), entries.slice(middleIndex)];
}
