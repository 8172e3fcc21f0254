import { createSlice } from '@reduxjs/toolkit';

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: { hasFailedWrites: false },
  reducers: {
    writeStatusChanged(state, { payload: hasFailedWrites }) {
      state.hasFailedWrites = hasFailedWrites;
    },
  },
  selectors: { selectHasFailedWrites: (state) => state.hasFailedWrites },
});

export const { writeStatusChanged } = storageStatusSlice.actions;
export const { selectHasFailedWrites } = storageStatusSlice.selectors;

export const retryFailedWrites =
  () =>
  (_dispatch, _getState, { stateStorage }) =>
    stateStorage.retryFailedWrites();
