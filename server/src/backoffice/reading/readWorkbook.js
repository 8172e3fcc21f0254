import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { convertBinary } from '@borgar/xlsx-convert';
import { format as formatNumber, getFormatInfo } from 'numfmt';

import { UNCALCULATED_FORMULA_TEXT } from './spreadsheetErrors.js';

const EXCEL_SIGNIFICANT_DIGITS = 15;
const DAY_OFFSETS_BY_EPOCH = { 1900: 0, 1904: 1462 };
const ADDRESS_PATTERN = /^([A-Z]+)(\d+)$/;

function formatDigits(value) {
  const hasLostDigits = Math.abs(value) >= 10 ** EXCEL_SIGNIFICANT_DIGITS;
  return hasLostDigits ? value.toExponential() : String(Number(value.toPrecision(EXCEL_SIGNIFICANT_DIGITS)));
}

/** Applies what `numberFormat` adds to a value's meaning: a date, a percent sign or an identifier's pattern. */
function formatNumberCell(value, numberFormat, epoch) {
  const { type, isDate, isPercent, maxDecimals } = getFormatInfo(numberFormat);
  if (isDate) {
    const isDateOnly = type === 'date' && Number.isInteger(value);
    return formatNumber(
      isDateOnly ? 'yyyy-mm-dd' : 'yyyy-mm-dd hh:mm:ss',
      value + DAY_OFFSETS_BY_EPOCH[epoch],
    );
  }
  if (isPercent) return `${formatDigits(value * 100)}%`;
  const digits = formatDigits(value);
  if (type !== 'number' || maxDecimals > 0) return digits;
  // A format such as 000000 or "M"0000 applies, unless it rounds, scales or hides the value.
  const displayedText = formatNumber(numberFormat, value);
  return displayedText.replace(/\D/g, '').includes(digits) ? displayedText : digits;
}

function formatCell({ v: value, f: formula, s: styleIndex = 0 }, { styles, calculationProperties }) {
  if (typeof value !== 'number')
    return String(value ?? (formula === undefined ? '' : UNCALCULATED_FORMULA_TEXT));
  const numberFormat = styles[styleIndex]?.numberFormat ?? 'General';
  return formatNumberCell(value, numberFormat, calculationProperties?.epoch ?? 1900);
}

function getColumnIndex(letters) {
  return [...letters].reduce((columnNumber, letter) => columnNumber * 26 + parseInt(letter, 36) - 9, 0) - 1;
}

function listRecords(sheet, workbook) {
  const records = [];
  for (const [address, cell] of Object.entries(sheet.cells)) {
    const text = formatCell(cell, workbook);
    const [, letters, rowNumber] = ADDRESS_PATTERN.exec(address);
    if (text !== '') (records[rowNumber - 1] ??= [])[getColumnIndex(letters)] = text;
  }
  return Array.from(records, (cells = []) => Array.from(cells, (text = '') => text));
}

/** Resolves to `[{ sheetName, records }]`, where a record is the text of one row's cells, from row 1 on. */
export async function readWorkbook(filePath) {
  const workbook = await convertBinary(await readFile(filePath), path.basename(filePath)).catch((error) => {
    throw new Error(`${filePath} is damaged, password-protected or not an XLSX workbook (${error.message})`);
  });
  return workbook.sheets.map((sheet) => ({ sheetName: sheet.name, records: listRecords(sheet, workbook) }));
}
