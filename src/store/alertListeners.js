export const ALERT_LISTENERS = [];
