import { useDispatch } from 'react-redux';

import { usePagedResource, useResource } from './useResource';
import {
  getGoalTotals,
  getLedgerEntries,
  getLedgerEntry,
  getLedgerTotals,
  ledgerApi,
} from '../services/ledgerService';

/**
 * The ledger is on the phone, so it has no as-of time. A failed read replaces the figures read before it, and
 * `refetch` reloads every figure, since one failure usually affects them all.
 */
function useLedgerResource(resource) {
  const dispatch = useDispatch();
  return {
    ...resource,
    asOf: null,
    data: resource.error ? undefined : resource.data,
    isLoading: resource.isFetching,
    async refetch() {
      dispatch(ledgerApi.util.invalidateTags(['Ledger']));
      await resource.refetch();
    },
  };
}

export const useLedgerEntries = (range) => useLedgerResource(usePagedResource(getLedgerEntries, range));

export const useLedgerTotals = (range) => useLedgerResource(useResource(getLedgerTotals, range));

export const useGoalTotals = (goal) => useLedgerResource(useResource(getGoalTotals, goal.creationDate));

/** `entryKey` is `{ id, date }`. The resource's data is null if there is no such entry. */
export const useLedgerEntry = (entryKey) => useLedgerResource(useResource(getLedgerEntry, entryKey));
