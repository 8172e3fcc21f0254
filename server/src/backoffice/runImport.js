import path from 'node:path';

import { ImportError } from './importErrors.js';
import { IMPORTERS } from './importers.js';
import { acquireImportLock } from './importLock.js';
import { openImportFile } from './reading/openImportFile.js';
import { applyRows, auditRows } from './staging/applyRows.js';
import { checkRows, findDuplicateRows } from './staging/checkRows.js';
import { compareRows, copyKeptValues } from './staging/compareRows.js';
import { rejectRows, stageRows } from './staging/stageRows.js';
import { runInTransaction } from '../database/pool.js';

// Full-size statistics samples of the temporary tables cost more than they save.
const IMPORT_SETTINGS_SQL = `SET LOCAL default_statistics_target = 10; SET LOCAL work_mem = '32MB'`;

function findImporter(type) {
  const importer = IMPORTERS.find((candidate) => candidate.type === type);
  if (importer) return importer;
  throw new Error(
    `type must be one of ${IMPORTERS.map((candidate) => candidate.type).join(', ')}; received ${type}`,
  );
}

/** Stages, compares and checks `rows` without writing to a stored table. Returns the counts of the changes. */
async function planChanges(client, importer, rows, run) {
  const { rowCount, problems: cellProblems } = await stageRows(client, importer, rows);
  await rejectRows(client, cellProblems);
  const duplicateProblems = run.isDelete ? [] : await findDuplicateRows(client, importer);
  await rejectRows(client, duplicateProblems);
  if (!run.isDelete) await copyKeptValues(client, importer, run.presentColumns);
  const { skippedCount, skipReason } = (await importer.prepareRows?.(client, run)) ?? {};
  const { changedRowCount, ...counts } = await compareRows(client, importer, run.isDelete);
  const problems = [...cellProblems, ...duplicateProblems, ...(await checkRows(client, importer, run))];
  if (problems.length > 0) throw new ImportError(problems);
  const unchangedCount = rowCount - changedRowCount - (skippedCount ?? 0);
  return { rowCount, ...counts, unchangedCount, ...(skippedCount > 0 && { skippedCount, skipReason }) };
}

/**
 * Imports one file in one transaction. Rejects with an `ImportError` that lists the bad rows, or resolves to
 * `{ rowCount, insertedCount, correctedCount, deletedCount, unchangedCount }`, with `skippedCount` and
 * `skipReason` where the importer skipped rows.
 *
 * @param {{ config: object, pool: object, clock: object }} context
 * @param {object} options
 * @param {string} options.type
 * @param {string} options.filePath
 * @param {boolean} [options.isDryRun]
 * @param {boolean} [options.isDelete]
 * @param {'dmy'|'mdy'} [options.dateOrder]
 * @param {string} [options.encoding]
 * @param {string} [options.sheetName]
 * @param {object} [options.columnHeaders] Column name to the header that the file gives it.
 * @param {object} [options.constants] Column name to the text that every row takes.
 * @param {Function} [options.onProgress] Receives the fraction of a CSV file that has been read.
 * @param {Function} [options.onWarning] Receives a message about headers that were ignored.
 */
export async function runImport({ config, pool, clock }, options) {
  const importer = findImporter(options.type);
  const now = clock.now();
  const { presentColumns, warning, rows } = await openImportFile(importer, options, { config, now });
  if (warning) options.onWarning?.(warning);
  const run = { config, now, presentColumns, isDelete: Boolean(options.isDelete) };
  return runInTransaction(pool, async (client) => {
    await acquireImportLock(client);
    await client.query(IMPORT_SETTINGS_SQL);
    const summary = await planChanges(client, importer, rows, run);
    const changeCount = summary.insertedCount + summary.correctedCount + summary.deletedCount;
    if (options.isDryRun || changeCount === 0) return summary;
    await auditRows(client, importer, { ...run, fileName: path.basename(options.filePath) });
    await applyRows(client, importer, summary);
    await importer.afterApply?.(client, run);
    return summary;
  });
}
