import { createApi } from '@reduxjs/toolkit/query/react';

async function runLedgerOperation(operation, { extra, type }) {
  try {
    return { data: (await operation(extra.ledger)) ?? null };
  } catch ({ message }) {
    return { error: { code: type === 'mutation' ? 'storageWriteFailed' : 'storageReadFailed', message } };
  }
}

/** The ledger on the phone. It is separate from `api`, which is reset whenever a session ends. */
export const ledgerApi = createApi({
  reducerPath: 'ledgerApi',
  baseQuery: runLedgerOperation,
  tagTypes: ['Ledger'],
  endpoints: (build) => ({
    getLedgerEntries: build.infiniteQuery({
      query:
        ({ queryArg: range, pageParam }) =>
        (ledger) =>
          ledger.listEntries(range, pageParam),
      infiniteQueryOptions: { initialPageParam: 0, getNextPageParam: (page) => page.nextCursor },
      providesTags: ['Ledger'],
    }),

    getLedgerTotals: build.query({
      query: (range) => (ledger) => ledger.getTotals(range),
      providesTags: ['Ledger'],
    }),

    getGoalTotals: build.query({
      query: (startDate) => (ledger) => ledger.getGoalTotals(startDate),
      providesTags: ['Ledger'],
    }),

    // It has no tag, so an entry is never reloaded while its form is open.
    getLedgerEntry: build.query({
      query: (entryKey) => (ledger) => ledger.findEntry(entryKey),
      keepUnusedDataFor: 0,
    }),

    saveLedgerEntry: build.mutation({
      query:
        ({ entry, previousDate }) =>
        (ledger) =>
          ledger.saveEntry(entry, previousDate),
      invalidatesTags: ['Ledger'],
    }),

    deleteLedgerEntry: build.mutation({
      query: (entry) => (ledger) => ledger.deleteEntry(entry),
      invalidatesTags: ['Ledger'],
    }),
  }),
});

export const {
  getLedgerEntries,
  getLedgerTotals,
  getGoalTotals,
  getLedgerEntry,
  saveLedgerEntry,
  deleteLedgerEntry,
} = ledgerApi.endpoints;
