export const FACTSHEET_IMPORTERS = [];
