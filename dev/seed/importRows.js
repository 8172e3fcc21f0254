import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runImport } from '../../server/src/backoffice/runImport.js';

function formatCsvLine(values) {
  const texts = values.map((value) => (value instanceof Date ? value.toISOString() : String(value ?? '')));
  return `${texts.map((text) => `"${text.replaceAll('"', '""')}"`).join(',')}\n`;
}

/**
 * Imports `rows`, a non-empty array of objects keyed by column name, through a temporary CSV file and the real
 * importer. `rows[0]` is row 2 of that file. `options` and the result are those of `runImport`.
 */
export async function importRows(context, type, rows, options) {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  const records = [columns, ...rows.map((row) => columns.map((column) => row[column]))];
  const directory = await mkdtemp(path.join(tmpdir(), 'banyan-import-'));
  try {
    const filePath = path.join(directory, `${type}.csv`);
    await writeFile(filePath, records.map(formatCsvLine).join(''));
    return await runImport(context, { type, filePath, ...options });
  } finally {
    await rm(directory, { recursive: true });
  }
}
