import { createSlice } from '@reduxjs/toolkit';

export const factsheetsSlice = createSlice({
  name: 'factsheets',
  initialState: {
    // The date of the newest edition that the user has opened, by fund ID.
    openedDates: {},
    // Results of `createCopy` whose files are complete, newest edition first.
    savedCopies: [],
  },
  reducers: {
    factsheetOpened({ openedDates }, { payload: { fundId, date } }) {
      if (date > (openedDates[fundId] ?? '')) openedDates[fundId] = date;
    },
    copySaved(state, { payload: copy }) {
      state.savedCopies = [copy, ...state.savedCopies.filter(({ id }) => id !== copy.id)].sort(
        (left, right) => right.date.localeCompare(left.date),
      );
    },
    copyRemoved(state, { payload: documentId }) {
      state.savedCopies = state.savedCopies.filter(({ id }) => id !== documentId);
    },
  },
  selectors: {
    selectSavedCopies: (state) => state.savedCopies,
    selectSavedCopy: (state, documentId) => state.savedCopies.find(({ id }) => id === documentId),
    /** False for a fund whose factsheet the user has never opened. */
    selectHasNewEdition: ({ openedDates }, { id, factsheetDate }) =>
      id in openedDates && factsheetDate > openedDates[id],
  },
});

export const { factsheetOpened, copySaved, copyRemoved } = factsheetsSlice.actions;
export const { selectSavedCopies, selectSavedCopy, selectHasNewEdition } = factsheetsSlice.selectors;
