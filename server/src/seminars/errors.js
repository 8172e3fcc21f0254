export const SEMINAR_ERRORS = {};
