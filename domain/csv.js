import Papa from 'papaparse';

// A leading formula character, except in a negative decimal, which must remain a number.
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

/** Serialises `rows` (arrays) under `header` as CSV for Excel: a UTF-8 BOM, CRLF and no live formulas. */
export function formatCsv(header, rows) {
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
