import { createSlice } from '@reduxjs/toolkit';

/** `goal` is `{ id, name, targetAmount, targetDate, creationDate }`, or null. */
export const goalSlice = createSlice({
  name: 'goal',
  initialState: { goal: null },
  reducers: {
    goalSaved(state, { payload: goal }) {
      state.goal = goal;
    },
    goalDeleted(state) {
      state.goal = null;
    },
  },
  selectors: { selectGoal: (state) => state.goal },
});

export const { goalSaved, goalDeleted } = goalSlice.actions;
export const { selectGoal } = goalSlice.selectors;
