/**
 * redux-persist migrations by slice name, as `{ [version]: (state) => migratedState }`. Every slice starts at
 * version 1. A change to a stored shape adds the next version here, with a test that opens the released fixture.
 */
export const STATE_MIGRATIONS = {};
