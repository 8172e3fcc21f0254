export const NOTIFICATION_LISTENERS = [];
