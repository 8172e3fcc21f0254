import { createSlice } from '@reduxjs/toolkit';

/** Keeps the stored slice under 15 kB. */
export const MAX_SCENARIO_COUNT = 20;

/** A scenario is `{ id, name, inputs }`, with the numeric inputs of `projectRetirement`. The newest is first. */
export const scenariosSlice = createSlice({
  name: 'scenarios',
  initialState: { scenarios: [] },
  reducers: {
    scenarioSaved(state, { payload: scenario }) {
      state.scenarios.unshift(scenario);
    },
    scenarioDeleted(state, { payload: scenarioId }) {
      state.scenarios = state.scenarios.filter(({ id }) => id !== scenarioId);
    },
  },
  selectors: { selectScenarios: (state) => state.scenarios },
});

export const { scenarioSaved, scenarioDeleted } = scenariosSlice.actions;
export const { selectScenarios } = scenariosSlice.selectors;
