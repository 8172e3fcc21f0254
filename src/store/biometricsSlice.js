import { createSlice } from '@reduxjs/toolkit';

import { memberRemoved, sessionEnded, sessionStarted } from './sessionSlice';

export const biometricsSlice = createSlice({
  name: 'biometrics',
  // `isDeclined` is a preference of the phone, so it outlives a sign-out.
  initialState: { isEnabled: false, isOfferPending: false, isDeclined: false },
  reducers: {
    biometricsEnabled(state) {
      Object.assign(state, { isEnabled: true, isOfferPending: false, isDeclined: false });
    },
    biometricsDisabled(state) {
      state.isEnabled = false;
    },
    biometricsDeclined(state) {
      Object.assign(state, { isOfferPending: false, isDeclined: true });
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload: { grantType } }) => {
        state.isOfferPending = grantType === 'authorizationCode' && !state.isEnabled && !state.isDeclined;
      })
      .addCase(sessionEnded, (state) => {
        state.isOfferPending = false;
      })
      .addCase(memberRemoved, (state) => {
        state.isEnabled = false;
      }),
  selectors: {
    selectIsBiometricEnabled: (state) => state.isEnabled,
    selectIsBiometricOfferPending: (state) => state.isOfferPending,
  },
});

export const { biometricsEnabled, biometricsDisabled, biometricsDeclined } = biometricsSlice.actions;
export const { selectIsBiometricEnabled, selectIsBiometricOfferPending } = biometricsSlice.selectors;
