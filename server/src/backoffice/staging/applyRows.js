import { listColumns, matchColumns } from './sqlFragments.js';

function deletePreviousRows(client, { tableName, keyColumns }) {
  const keyList = listColumns(keyColumns);
  return client.query(
    `DELETE FROM ${tableName} WHERE (${keyList}) IN (SELECT ${keyList} FROM previous_rows)`,
  );
}

function updatePreviousRows(client, { tableName, keyColumns, columns, storedColumns }) {
  const assignments = storedColumns
    .filter((column) => !keyColumns.includes(column))
    .map((column) =>
      // A member may have set a write-once value between the comparison and the row lock.
      columns[column]?.isWriteOnce
        ? `"${column}" = coalesce(stored."${column}", staged."${column}")`
        : `"${column}" = staged."${column}"`,
    );
  return client.query(`
    UPDATE ${tableName} stored SET ${assignments}
    FROM staged_rows staged WHERE ${matchColumns(keyColumns, 'staged', 'stored')}`);
}

function insertStagedRows(client, { tableName, keyColumns, storedColumns, isGrouped }) {
  const isNewKey = `NOT EXISTS (SELECT FROM previous_rows WHERE ${matchColumns(keyColumns, 'staged_rows', 'previous_rows')})`;
  return client.query(`
    INSERT INTO ${tableName} (${listColumns(storedColumns)})
    SELECT ${listColumns(storedColumns)} FROM staged_rows ${isGrouped ? '' : `WHERE ${isNewKey}`}`);
}

/** Writes the compared rows with at most one statement of each kind, so statement triggers run once. */
export async function applyRows(client, importer, { insertedCount, correctedCount, deletedCount }) {
  const replacesGroups = importer.isGrouped && correctedCount > 0;
  if (deletedCount > 0 || replacesGroups) await deletePreviousRows(client, importer);
  else if (correctedCount > 0) await updatePreviousRows(client, importer);
  if (insertedCount > 0 || replacesGroups) await insertStagedRows(client, importer);
}

/** Records one audit entry per corrected or deleted key. The values of a grouped key are an array of rows. */
export function auditRows(
  client,
  { type, tableName, keyColumns, columns, isGrouped },
  { now, isDelete, fileName },
) {
  const keyList = listColumns(keyColumns);
  const selectValues = (source) =>
    isGrouped
      ? `SELECT ${keyList}, jsonb_agg(to_jsonb(${source}) - $1::text[]) AS row_values FROM ${source} GROUP BY ${keyList}`
      : `SELECT ${keyList}, to_jsonb(${source}) - $1::text[] AS row_values FROM ${source}`;
  const secretColumns = Object.keys(columns).filter((column) => columns[column].isSecret);
  return client.query(
    `INSERT INTO audit_entries (recorded_at, command, file_name, table_name, row_key, old_values, new_values)
     SELECT $2, $3, $4, $5, jsonb_build_object(${keyColumns.map((column) => `'${column}', "${column}"`)}),
            previous.row_values, staged.row_values
     FROM (${selectValues('previous_rows')}) previous
     LEFT JOIN (${selectValues('staged_rows')}) staged USING (${keyList})`,
    [
      ['row_number', ...secretColumns],
      now,
      `import ${type}${isDelete ? ' --delete' : ''}`,
      fileName,
      tableName,
    ],
  );
}
