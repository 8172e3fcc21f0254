import path from 'node:path';

import { getBusinessDate } from '@banyan/domain/dates';

import { detectDateOrder, detectFileFormat, findOrderDependentField } from './fileFormat.js';
import { openTable } from './openTable.js';
import { assertNoSpreadsheetError } from './spreadsheetErrors.js';
import { CellError } from '../importErrors.js';

const NO_VALUE_PATTERN = /^(-+|[–—]|n\/a|null)$/i;

function checkColumnOptions(importer, { columnHeaders, constants }) {
  const columns = Object.keys(importer.columns);
  for (const column of [...Object.keys(columnHeaders), ...Object.keys(constants)]) {
    if (!columns.includes(column)) {
      throw new Error(`${importer.type} has no column ${column}; its columns are ${columns.join(', ')}`);
    }
    if (column in columnHeaders && column in constants) {
      throw new Error(`--column and --set both name the column ${column}`);
    }
  }
}

/** Opens the table and returns a field for each column that the file or a constant supplies. */
async function openFields(importer, { columnHeaders = {}, constants = {}, isDelete, ...file }) {
  checkColumnOptions(importer, { columnHeaders, constants });
  const columns = isDelete ? importer.keyColumns : Object.keys(importer.columns);
  const fileColumns = columns.filter((column) => !(column in constants));
  const table = await openTable(file, {
    headersByColumn: Object.fromEntries(
      fileColumns.map((column) => [column, columnHeaders[column] ?? column]),
    ),
    requiredColumns: fileColumns.filter(
      (column) => !importer.columns[column].isOptional || column in columnHeaders,
    ),
  });
  const fields = columns
    .filter((column) => column in constants || column in table.cellIndexes)
    .map((column) => {
      const constant = constants[column];
      const cellIndex = table.cellIndexes[column];
      const getText = (cells) => (constant ?? cells[cellIndex] ?? '').trim();
      return { column, columnType: importer.columns[column], getText };
    });
  return { table, fields };
}

function parseCell(columnType, text, format) {
  if (text.includes('\0')) throw new CellError('contains a NUL character; check --encoding');
  if (columnType.isOptional && (text === '' || (!columnType.isFreeText && NO_VALUE_PATTERN.test(text)))) {
    return columnType.defaultValue;
  }
  if (text === '') throw new CellError('is empty, but the column is required');
  assertNoSpreadsheetError(text);
  return columnType.parse(text, format);
}

function createProblem(error, field, { rowNumber, cells }) {
  if (!(error instanceof CellError)) throw error;
  const value = !field || field.columnType.isSecret ? null : field.getText(cells);
  return { rowNumber, column: field?.column ?? error.column, value, message: error.message };
}

/** Detects cells shifted by an unquoted delimiter. Empty extra cells that the first row also has are padding. */
function findOverflowProblem({ rowNumber, cells }, { cellCount, delimiter }, { firstRowCellCount }) {
  if (cells.length <= cellCount) return undefined;
  const extraCells = cells.slice(cellCount);
  if (cells.length <= firstRowCellCount && extraCells.every((cell) => cell === '')) return undefined;
  return {
    rowNumber,
    column: String(cellCount + 1),
    value: extraCells.join(delimiter),
    message: `is beyond the header's ${cellCount} columns; quote any value that contains ${JSON.stringify(delimiter)}`,
  };
}

function parseRow(record, { table, fields, format }) {
  const row = { rowNumber: record.rowNumber, values: {}, problems: [] };
  for (const field of fields) {
    try {
      row.values[field.column] = parseCell(field.columnType, field.getText(record.cells), format);
    } catch (error) {
      row.problems.push(createProblem(error, field, record));
    }
  }
  const overflowProblem = table.delimiter && findOverflowProblem(record, table, format);
  return overflowProblem ? { ...row, problems: [overflowProblem] } : row;
}

/** Returns a warning where an ignored header may be a misspelt optional column. */
function describeUnmatchedHeaders({ columns }, { ignoredHeaders }, presentColumns) {
  const absentColumns = Object.keys(columns).filter((column) => !presentColumns.includes(column));
  if (absentColumns.length === 0 || ignoredHeaders.length === 0) return undefined;
  return (
    `ignored the headers ${JSON.stringify(ignoredHeaders)}; ` +
    `if one holds ${absentColumns.join(' or ')}, map it with --column`
  );
}

/**
 * Opens a file for `importer`. Returns the `presentColumns`, any `warning`, and `rows`, an async iterable of
 * `{ rowNumber, values, problems }` in which `values` are parsed and transformed.
 */
export async function openImportFile(importer, options, { config, now }) {
  const { table, fields } = await openFields(importer, options);
  const format = await detectFileFormat(table, fields, { ...options, today: getBusinessDate(now) });
  const dateFields = fields.filter((field) => field.columnType.usesDateOrder);
  const transformRow = options.isDelete ? undefined : importer.transformRow;
  const directory = path.dirname(path.resolve(options.filePath));
  const transformContext = { config, now, directory, isDryRun: Boolean(options.isDryRun) };

  async function applyTransform(row, record) {
    try {
      row.values = await transformRow(row.values, transformContext);
    } catch (error) {
      row.problems.push(
        createProblem(
          error,
          fields.find((field) => field.column === error.column),
          record,
        ),
      );
    }
  }

  async function* readRows() {
    for await (const record of table.readRows(options.onProgress)) {
      format.firstRowCellCount ??= record.cells.length;
      // Detected on first need, because a file of ISO dates would be scanned to its end for nothing.
      const field = !format.dateOrder && findOrderDependentField(dateFields, record.cells);
      if (field) {
        const location = {
          rowNumber: record.rowNumber,
          column: field.column,
          value: field.getText(record.cells),
        };
        format.dateOrder = await detectDateOrder(table, dateFields, location);
      }
      const row = parseRow(record, { table, fields, format });
      if (transformRow && row.problems.length === 0) await applyTransform(row, record);
      yield row;
    }
  }

  const presentColumns = fields.map((field) => field.column);
  const warning = options.isDelete ? undefined : describeUnmatchedHeaders(importer, table, presentColumns);
  return { presentColumns, warning, rows: readRows() };
}
