export const SWITCH_ERRORS = {};
