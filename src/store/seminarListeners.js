export const SEMINAR_LISTENERS = [];
