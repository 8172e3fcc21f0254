import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    mode: 'guest',
    // Outlives an expired session: it identifies whose member data the phone still holds.
    memberId: null,
    lastActivityAt: null,
    lastRefreshAt: null,
    // True from a sign-out until the server has confirmed it.
    isSignOutPending: false,
  },
  reducers: {
    sessionStarted(state, { payload: { memberId, now } }) {
      Object.assign(state, { mode: 'member', memberId, lastActivityAt: now, lastRefreshAt: now });
    },
    activityRecorded(state, { payload: time }) {
      state.lastActivityAt = time;
    },
    refreshTimeChanged(state, { payload: time }) {
      state.lastRefreshAt = time;
    },
    /** Expiry, a 401 or sign-out. */
    sessionEnded(state) {
      Object.assign(state, { mode: 'guest', lastActivityAt: null, lastRefreshAt: null });
    },
    /** Sign-out or another member's sign-in. Every feature deletes what it holds about the member. */
    memberRemoved(state) {
      state.memberId = null;
    },
    signOutPendingChanged(state, { payload: isPending }) {
      state.isSignOutPending = isPending;
    },
  },
  selectors: {
    selectIsMember: (state) => state.mode === 'member',
    selectMemberId: (state) => state.memberId,
    selectHasSessionExpired: (state) => state.mode === 'guest' && state.memberId !== null,
    selectLastActivityAt: (state) => state.lastActivityAt,
  },
});

export const {
  sessionStarted,
  activityRecorded,
  refreshTimeChanged,
  sessionEnded,
  memberRemoved,
  signOutPendingChanged,
} = sessionSlice.actions;
export const { selectIsMember, selectMemberId, selectHasSessionExpired, selectLastActivityAt } =
  sessionSlice.selectors;
