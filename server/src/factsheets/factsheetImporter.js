import path from 'node:path';

import { readPdf } from './readPdf.js';
import {
  defineDate,
  defineDecimal,
  defineIdentifier,
  defineInteger,
  defineLanguage,
  definePercent,
  defineText,
  makeOptional,
} from '../backoffice/columns/index.js';
import { defineImporter } from '../backoffice/defineImporter.js';
import { getDocumentName, storeDocument } from '../documents/documentStore.js';

// In SQL, because a corrected file must also contain a page number that is kept from the stored row.
const PAGE_NUMBER_CHECK = `
  SELECT row_number, 'page_number', page_number,
         format('is beyond the end of "%s", whose last page is %s', source_file_name, page_count)
  FROM staged_rows WHERE page_number > page_count`;

const KEPT_ROWS_SQL = `
  SELECT * FROM factsheets
  WHERE (fund_id, date, language) NOT IN (SELECT fund_id, date, language FROM previous_rows)`;

const createSameFigureCheck = (column) => `
  SELECT staged.row_number, '${column}', trim_scale(staged.${column}),
         format('differs from %s in the %s row of the same edition', trim_scale(other.${column}), other.language)
  FROM staged_rows staged JOIN (
    SELECT fund_id, date, language, ${column} FROM staged_rows
    UNION ALL SELECT fund_id, date, language, ${column} FROM (${KEPT_ROWS_SQL}) kept
  ) other USING (fund_id, date)
  WHERE staged.${column} <> other.${column}`;

const ORPHANED_HOLDINGS_CHECK = `
  SELECT row_number, 'date', date, 'cannot be deleted while factsheet-holdings refer to it'
  FROM previous_rows
  WHERE (fund_id, date) IN (SELECT fund_id, date FROM factsheet_holdings)
    AND (fund_id, date) NOT IN (SELECT fund_id, date FROM (${KEPT_ROWS_SQL}) kept)`;

async function importDocument(filePath, { config, isDryRun }) {
  const { bytes, pageCount } = await readPdf(filePath);
  return {
    document_name: isDryRun ? getDocumentName(bytes, 'pdf') : await storeDocument(config, bytes, 'pdf'),
    source_file_name: path.basename(filePath),
    byte_count: bytes.length,
    page_count: pageCount,
  };
}

// Every fund of a scheme can name one file, which each import parses once.
const documentsByImport = new WeakMap();

async function addDocumentColumns(values, importContext) {
  if (!documentsByImport.has(importContext)) documentsByImport.set(importContext, new Map());
  const documentsByPath = documentsByImport.get(importContext);
  const filePath = path.resolve(importContext.directory, values.file_path.replaceAll('\\', '/'));
  if (!documentsByPath.has(filePath)) documentsByPath.set(filePath, importDocument(filePath, importContext));
  return { ...values, ...(await documentsByPath.get(filePath)) };
}

export const factsheetImporter = defineImporter({
  type: 'factsheets',
  tableName: 'factsheets',
  keyColumns: ['fund_id', 'date', 'language'],
  columns: {
    fund_id: defineIdentifier(),
    date: defineDate({ isFutureAllowed: false }),
    language: defineLanguage(),
    file_path: { ...defineText({ maxLength: 1000 }), isInputOnly: true },
    page_number: makeOptional(defineInteger({ min: 1, max: 100_000 })),
    expense_ratio: makeOptional(definePercent({ scale: 5, max: 10 })),
    fund_size: makeOptional(defineDecimal({ scale: 2, min: 0, max: 1e12 })),
  },
  derivedColumns: ['document_name', 'source_file_name', 'byte_count', 'page_count'],
  transformRow: addDocumentColumns,
  checks: [PAGE_NUMBER_CHECK, createSameFigureCheck('expense_ratio'), createSameFigureCheck('fund_size')],
  deleteChecks: [ORPHANED_HOLDINGS_CHECK],
});
