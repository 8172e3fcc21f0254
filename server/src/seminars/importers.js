export const SEMINAR_IMPORTERS = [];
