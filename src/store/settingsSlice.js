import { createSlice } from '@reduxjs/toolkit';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { language: null, isOnboarded: false, areAmountsHidden: false },
  reducers: {
    languageSelected(state, { payload: language }) {
      state.language = language;
    },
    onboardingCompleted(state) {
      state.isOnboarded = true;
    },
    amountVisibilityToggled(state) {
      state.areAmountsHidden = !state.areAmountsHidden;
    },
  },
  selectors: {
    selectLanguage: (state) => state.language,
    selectIsOnboarded: (state) => state.isOnboarded,
    selectAreAmountsHidden: (state) => state.areAmountsHidden,
  },
});

export const { languageSelected, onboardingCompleted, amountVisibilityToggled } = settingsSlice.actions;
export const { selectLanguage, selectIsOnboarded, selectAreAmountsHidden } = settingsSlice.selectors;
