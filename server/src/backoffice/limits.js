export const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  csvBytes: 2048 * MEGABYTE,
  // A workbook is compressed and is read whole, so its limit is far lower.
  workbookBytes: 10 * MEGABYTE,
  rowBytes: 2 * MEGABYTE,
  headerSearchRowCount: 50,
  problemCount: 100_000,
};
