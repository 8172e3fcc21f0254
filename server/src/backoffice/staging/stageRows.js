import { pipeline } from 'node:stream/promises';

import { from as copyFrom } from 'pg-copy-streams';

import { listColumns } from './sqlFragments.js';
import { ImportError } from '../importErrors.js';
import { IMPORT_LIMITS } from '../limits.js';

const COPY_CHUNK_LENGTH = 64 * 1024;

function formatCopyValue(value) {
  return value === null || value === undefined ? '' : `"${String(value).replaceAll('"', '""')}"`;
}

async function* formatCopyChunks({ columns, storedColumns }, rows, problems) {
  let chunk = '';
  for await (const row of rows) {
    problems.push(...row.problems);
    if (problems.length >= IMPORT_LIMITS.problemCount) throw new ImportError(problems);
    chunk += row.rowNumber;
    for (const column of storedColumns) {
      chunk += `,${formatCopyValue(row.values[column] ?? columns[column]?.defaultValue)}`;
    }
    chunk += '\n';
    if (chunk.length >= COPY_CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  if (chunk) yield chunk;
}

/** Streams `rows` into the new table `staged_rows`, and returns their count and problems. */
export async function stageRows(client, importer, rows) {
  await client.query(`
    CREATE TEMPORARY TABLE staged_rows ON COMMIT DROP AS
      SELECT 0 AS row_number, ${listColumns(importer.storedColumns)} FROM ${importer.tableName} WITH NO DATA;
    CREATE TEMPORARY TABLE rejected_rows (LIKE staged_rows) ON COMMIT DROP`);
  const problems = [];
  const copyStream = client.query(copyFrom('COPY staged_rows FROM STDIN (FORMAT csv)'));
  await pipeline(formatCopyChunks(importer, rows, problems), copyStream);
  await client.query('ANALYZE staged_rows');
  return { rowCount: copyStream.rowCount, problems };
}

/** Moves the rows of `problems` from `staged_rows` to `rejected_rows`. */
export async function rejectRows(client, problems) {
  if (problems.length === 0) return;
  await client.query(
    `WITH removed AS (DELETE FROM staged_rows WHERE row_number IN (SELECT unnest($1::integer[])) RETURNING *)
     INSERT INTO rejected_rows SELECT * FROM removed`,
    [problems.map((problem) => problem.rowNumber)],
  );
}
