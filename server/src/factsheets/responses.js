import { getFactsheetUrl } from '@banyan/domain/factsheets';

import { listFactsheets, listHoldings, listLatestFactsheets } from './queries.js';
import { getDocumentUrl } from '../documents/documentStore.js';

function formatFactsheet(config, row) {
  return {
    date: row.date,
    language: row.language,
    documentUrl: getDocumentUrl(config, row.document_name),
    pageNumber: row.page_number,
    byteCount: row.byte_count,
    isSchemeWide: row.is_scheme_wide,
  };
}

function formatLatestEdition(config, editionRows) {
  const latestFactsheets = editionRows.map((row) => formatFactsheet(config, row));
  const [factsheet] = latestFactsheets;
  return {
    factsheetUrl: factsheet ? getFactsheetUrl(factsheet) : null,
    factsheetDate: factsheet?.date ?? null,
    latestFactsheets,
  };
}

async function loadKeyFacts(pool, editionRows) {
  if (editionRows.length === 0) return null;
  const [{ fund_id: fundId, date }] = editionRows;
  const holdings = await listHoldings(pool, fundId, date);
  const findFigure = (column) => editionRows.find((row) => row[column] !== null)?.[column] ?? null;
  const listSection = (sectionName) =>
    holdings.flatMap(({ section, ...holding }) => (section === sectionName ? holding : []));
  return {
    date,
    expenseRatio: findFigure('expense_ratio'),
    fundSize: findFigure('fund_size'),
    assetAllocation: listSection('assetAllocation'),
    topHoldings: listSection('topHoldings'),
  };
}

/** Resolves to a function from a fund ID to the factsheet fields of its `Fund`. */
export async function loadFactsheetSummaries({ config, pool }) {
  const rows = await listLatestFactsheets(pool);
  return (fundId) =>
    formatLatestEdition(
      config,
      rows.filter((row) => row.fund_id === fundId),
    );
}

/** Resolves to the factsheet fields of a `FundDetail`. */
export async function loadFactsheetDetail({ config, pool }, fundId) {
  const rows = await listFactsheets(pool, fundId);
  const latestRows = rows.filter((row) => row.date === rows[0].date);
  return {
    ...formatLatestEdition(config, latestRows),
    factsheets: rows.map((row) => formatFactsheet(config, row)),
    keyFacts: await loadKeyFacts(pool, latestRows),
  };
}
