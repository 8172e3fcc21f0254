import { createStatementTables } from './statementTables';
import { COLORS } from '../../../theme';
import { html, markAsSafe } from '../../../utils/html';

const STYLE_SHEET = markAsSafe(`
  @page { size: A4; margin: 40pt; }
  body {
    margin: 0; color: ${COLORS.text}; font: 9pt/1.5 -apple-system, Roboto, 'PingFang HK', sans-serif;
    font-variant-numeric: tabular-nums; -webkit-print-color-adjust: exact;
  }
  header { padding-bottom: 10pt; border-bottom: 3pt solid ${COLORS.goldFill}; }
  h1, h2 { color: ${COLORS.navy}; break-after: avoid; }
  h1 { margin: 0 0 4pt; font-size: 18pt; }
  h2 { margin: 18pt 0 4pt; font-size: 11pt; }
  p { margin: 0; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 3pt 4pt; border-bottom: 0.5pt solid ${COLORS.divider}; text-align: left; }
  th { color: ${COLORS.navy}; background: ${COLORS.navyTint}; }
  .figure { text-align: right; white-space: nowrap; }
  footer { margin-top: 16pt; color: ${COLORS.secondary}; font-size: 8pt; }
`);

function renderTable({ title, columns = [], textColumnCount, rows }, t) {
  const getCellClass = (columnIndex) => (columnIndex < textColumnCount ? 'text' : 'figure');
  const renderHeaderCell = (column, index) =>
    html`<th class="${getCellClass(index)}">${t(`statement.columns.${column}`)}</th>`;
  const renderCell = (cell, index) => html`<td class="${getCellClass(index)}">${cell}</td>`;
  return html`<h2>${title}</h2>
    <table>
      <thead>
        <tr>
          ${columns.map(renderHeaderCell)}
        </tr>
      </thead>
      ${rows.map(
        (row) =>
          html`<tr>
            ${row.map(renderCell)}
          </tr>`,
      )}
    </table>`;
}

/** Returns the printable document of `{ member, view, periodReturn, funds, transactions }`. */
export function renderStatementHtml(statement, locale) {
  const { t, language, formatDateRange, localiseField } = locale;
  const { member, periodReturn } = statement;
  return html`<!doctype html>
    <html lang="${language}">
      <meta charset="utf-8" />
      <title>${t('statement.documentTitle')}</title>
      <style>
        ${STYLE_SHEET}
      </style>
      <header>
        <h1>${t('statement.documentTitle')}</h1>
        <p>${localiseField(member, 'name')} · ${t('me.memberId', { memberId: member.id })}</p>
        <p>${formatDateRange(periodReturn.startDate, periodReturn.endDate)}</p>
      </header>
      ${createStatementTables(statement, locale).map((table) => renderTable(table, t))}
      <footer>${t('statement.notice')}</footer>
    </html>`.toString();
}
