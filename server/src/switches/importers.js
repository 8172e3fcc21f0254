export const SWITCH_IMPORTERS = [];
