import { createSlice } from '@reduxjs/toolkit';

export const favouritesSlice = createSlice({
  name: 'favourites',
  // `items` is `[{ fundId, addedAt }]`, oldest first.
  initialState: { items: [] },
  reducers: {
    favouriteToggled: {
      prepare: (fundId) => ({ payload: { fundId, addedAt: new Date().toISOString() } }),
      reducer(state, { payload: favourite }) {
        const index = state.items.findIndex(({ fundId }) => fundId === favourite.fundId);
        if (index < 0) state.items.push(favourite);
        else state.items.splice(index, 1);
      },
    },
  },
  selectors: {
    selectFavourites: (state) => state.items,
    selectIsFavourite: (state, fundId) => state.items.some((favourite) => favourite.fundId === fundId),
  },
});

export const { favouriteToggled } = favouritesSlice.actions;
export const { selectFavourites, selectIsFavourite } = favouritesSlice.selectors;
