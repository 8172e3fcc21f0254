import { CsvError } from 'csv-parse';

import { normaliseName } from './normaliseName.js';
import { listRecordSources } from './recordSources.js';
import { redactPasswordHashes } from '../importErrors.js';
import { IMPORT_LIMITS, MEGABYTE } from '../limits.js';

const MAX_DISPLAYED_HEADER_LENGTH = 400;

/** Returns the row near the top of `source` that has the most of `headerNames`. */
async function findHeader(source, headerNames) {
  let header = { source, cells: [], matchCount: 0 };
  let rowNumber = 0;
  try {
    for await (const record of source.readLeadingRecords(IMPORT_LIMITS.headerSearchRowCount)) {
      // Excel consumes a leading `sep=;` line and does not show it as a row.
      if (rowNumber === 0 && source.delimiter && /^sep=/i.test(record.cells[0])) continue;
      rowNumber += 1;
      const names = new Set(record.cells.map(normaliseName));
      const matchCount = headerNames.filter((name) => names.has(normaliseName(name))).length;
      const candidate = { ...record, source, matchCount, rowNumber };
      if (compareHeaders(candidate, header) < 0) header = candidate;
    }
  } catch (error) {
    // A wrong delimiter can break the quoting. With the right one, `readRows` reports the error.
    if (!(error instanceof CsvError)) throw error;
  }
  return header;
}

function compareHeaders(first, second) {
  if (first.matchCount + second.matchCount > 0) return second.matchCount - first.matchCount;
  return second.cells.length - first.cells.length;
}

function findCellIndexes(headerCells, headersByColumn) {
  const names = headerCells.map(normaliseName);
  const entries = Object.entries(headersByColumn).map(([column, headerName]) => {
    const name = normaliseName(headerName);
    if (names.indexOf(name) !== names.lastIndexOf(name)) {
      throw new Error(`the header has more than one column named ${headerName}`);
    }
    return [column, names.indexOf(name)];
  });
  return Object.fromEntries(entries.filter(([, cellIndex]) => cellIndex >= 0));
}

function describeCsvError(error) {
  if (error.code === 'CSV_QUOTE_NOT_CLOSED') return 'a quotation mark is not closed';
  if (error.code !== 'CSV_MAX_RECORD_SIZE') return `the CSV syntax is invalid (${error.code})`;
  return `the row exceeds the limit of ${IMPORT_LIMITS.rowBytes / MEGABYTE} MB, or a quotation mark is not closed`;
}

async function* readRows(header, onProgress) {
  let { rowNumber } = header;
  try {
    for await (const cells of header.readFollowingRecords(onProgress)) {
      rowNumber += 1;
      if (cells.every((cell) => cell.trim() === '')) continue;
      const isRepeatedHeader = header.cells.every((cell, index) => cell.trim() === cells[index]?.trim());
      if (!isRepeatedHeader) yield { rowNumber, cells };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Error(`row ${header.rowNumber + error.records + 1}: ${describeCsvError(error)}`);
  }
}

function checkSingleSheet(headers, requiredHeaderNames) {
  const sheetNames = headers
    .filter(({ source, matchCount }) => source.sheetName && matchCount > 0)
    .filter(({ cells }) =>
      requiredHeaderNames.every((name) => cells.map(normaliseName).includes(normaliseName(name))),
    )
    .map(({ source }) => source.sheetName);
  if (sheetNames.length > 1) {
    throw new Error(`several sheets have the columns (${sheetNames.join(', ')}); choose one with --sheet`);
  }
}

/**
 * Finds the table in a CSV or XLSX `file`, given the header expected for each column. `cellIndexes` has
 * the columns that are present. Each `readRows()` call iterates anew over the non-empty rows below the
 * header, as `{ rowNumber, cells }` with the row number that a spreadsheet shows.
 */
export async function openTable(file, { headersByColumn, requiredColumns }) {
  const sources = await listRecordSources(file);
  const headers = await Promise.all(
    sources.map((source) => findHeader(source, Object.values(headersByColumn))),
  );
  checkSingleSheet(
    headers,
    requiredColumns.map((column) => headersByColumn[column]),
  );
  const [header] = headers.toSorted(compareHeaders);
  const cellIndexes = findCellIndexes(header.cells, headersByColumn);
  const missingColumns = requiredColumns.filter((column) => !(column in cellIndexes));
  if (missingColumns.length > 0) {
    const headerText = redactPasswordHashes(JSON.stringify(header.cells)).slice(
      0,
      MAX_DISPLAYED_HEADER_LENGTH,
    );
    throw new Error(
      `missing columns: ${missingColumns.map((column) => headersByColumn[column]).join(', ')}. ` +
        `The header is ${headerText}. Map a header with --column ${missingColumns[0]}=<header>, ` +
        `or supply a constant with --set ${missingColumns[0]}=<value>.`,
    );
  }
  const usedIndexes = Object.values(cellIndexes);
  return {
    cellIndexes,
    ignoredHeaders: header.cells.filter((cell, index) => cell.trim() !== '' && !usedIndexes.includes(index)),
    cellCount: header.cells.length,
    delimiter: header.source.delimiter,
    readRows: (onProgress) => readRows(header, onProgress),
  };
}
