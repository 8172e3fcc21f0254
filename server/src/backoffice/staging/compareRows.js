import { listColumns, matchColumns } from './sqlFragments.js';

/** Copies into `staged_rows` the stored values of absent and write-once columns. */
export async function copyKeptValues(
  client,
  { tableName, columns, storedColumns, uniqueColumns },
  presentColumns,
) {
  const keptColumns = storedColumns.filter(
    (column) => columns[column] && (columns[column].isWriteOnce || !presentColumns.includes(column)),
  );
  if (keptColumns.length === 0) return;
  const keptValues = keptColumns.map((column) =>
    presentColumns.includes(column)
      ? `coalesce(stored."${column}", staged."${column}")`
      : `stored."${column}"`,
  );
  await client.query(`
    UPDATE staged_rows staged SET (${listColumns(keptColumns)}) = ROW(${keptValues})
    FROM ${tableName} stored
    WHERE ${matchColumns(uniqueColumns, 'staged', 'stored')}
      AND ROW(${listColumns(keptColumns, 'staged')}) IS DISTINCT FROM ROW(${keptValues})`);
}

function removeUnchangedRows(client, { tableName, keyColumns, storedColumns }) {
  return client.query(`
    DELETE FROM staged_rows staged USING ${tableName} stored
    WHERE ${matchColumns(keyColumns, 'staged', 'stored')}
      AND ROW(${listColumns(storedColumns, 'staged')}) IS NOT DISTINCT FROM ROW(${listColumns(storedColumns, 'stored')})`);
}

function removeUnchangedGroups(client, { tableName, keyColumns, storedColumns }) {
  const [keyList, columnList] = [listColumns(keyColumns), listColumns(storedColumns)];
  return client.query(`
    WITH both_versions AS (
      SELECT ${columnList} FROM staged_rows
      UNION ALL
      SELECT ${columnList} FROM ${tableName} WHERE (${keyList}) IN (SELECT ${keyList} FROM staged_rows)
    ), changed AS (
      SELECT ${keyList} FROM both_versions GROUP BY ${columnList} HAVING count(*) <> 2
    )
    DELETE FROM staged_rows staged
    WHERE NOT EXISTS (SELECT FROM changed WHERE ${matchColumns(keyColumns, 'staged', 'changed')})`);
}

function lockPreviousRows(client, { tableName, keyColumns, isGrouped }, isDelete) {
  const keyList = listColumns(keyColumns);
  const stagedKeys = isGrouped
    ? `(SELECT min(row_number) AS row_number, ${keyList} FROM staged_rows GROUP BY ${keyList})`
    : 'staged_rows';
  return client.query(`
    CREATE TEMPORARY TABLE previous_rows ON COMMIT DROP AS
      SELECT staged.row_number, stored.*
      FROM ${tableName} stored JOIN ${stagedKeys} staged USING (${keyList})
      ORDER BY ${keyList}
      FOR ${isDelete ? 'UPDATE' : 'NO KEY UPDATE'} OF stored`);
}

/**
 * Reduces `staged_rows` to the rows to write and creates `previous_rows`. Returns the counts of rows
 * to insert, correct and delete, and `changedRowCount`, the number of the file's rows that cause them.
 */
export async function compareRows(client, importer, isDelete) {
  if (!isDelete) await (importer.isGrouped ? removeUnchangedGroups : removeUnchangedRows)(client, importer);
  await lockPreviousRows(client, importer, isDelete);
  await client.query('ANALYZE staged_rows, previous_rows, rejected_rows');
  const keyList = listColumns(importer.keyColumns);
  const { rows } = await client.query(`
    SELECT (SELECT count(*) FROM staged_rows)::integer AS "stagedCount",
           (SELECT count(*) FROM previous_rows)::integer AS "previousCount",
           count(*)::integer AS "matchedCount"
    FROM staged_rows WHERE (${keyList}) IN (SELECT ${keyList} FROM previous_rows)`);
  const [{ stagedCount, previousCount, matchedCount }] = rows;
  if (isDelete) {
    await client.query('TRUNCATE staged_rows');
    return {
      insertedCount: 0,
      correctedCount: 0,
      deletedCount: previousCount,
      changedRowCount: matchedCount,
    };
  }
  const insertedCount = stagedCount - matchedCount;
  return { insertedCount, correctedCount: matchedCount, deletedCount: 0, changedRowCount: stagedCount };
}
