export const AUTH_ERRORS = {};
