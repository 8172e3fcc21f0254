import { createSlice } from '@reduxjs/toolkit';

// RTK Query's own flag is not used, because resetting the API at the end of a session sets it to online.
export const networkSlice = createSlice({
  name: 'network',
  initialState: { isOnline: true },
  reducers: {
    connectivityChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
  },
  selectors: { selectIsOnline: (state) => state.isOnline },
});

export const { connectivityChanged } = networkSlice.actions;
export const { selectIsOnline } = networkSlice.selectors;
