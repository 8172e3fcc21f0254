export const ALERT_ERRORS = {};
