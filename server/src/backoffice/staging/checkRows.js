import { listColumns } from './sqlFragments.js';
import { IMPORT_LIMITS } from '../limits.js';

async function queryProblems(client, query, maxCount = IMPORT_LIMITS.problemCount) {
  const { text, values } = typeof query === 'string' ? { text: query } : query;
  const { rows } = await client.query(
    `SELECT row_number AS "rowNumber", column_name AS "column", value::text, message
     FROM (${text}) AS problems (row_number, column_name, value, message)
     ORDER BY row_number LIMIT ${maxCount}`,
    values,
  );
  return rows;
}

/** Returns a problem for each staged row that repeats the key of an earlier row. */
export function findDuplicateRows(client, { uniqueColumns }) {
  const columnList = listColumns(uniqueColumns);
  return queryProblems(
    client,
    `SELECT row_number, '${uniqueColumns.join(' + ')}', concat_ws(', ', ${columnList}),
            'is a duplicate of row ' || first_row_number
     FROM staged_rows JOIN (
       SELECT ${columnList}, min(row_number) AS first_row_number
       FROM staged_rows GROUP BY ${columnList} HAVING count(*) > 1
     ) duplicates USING (${columnList})
     WHERE row_number > first_row_number`,
  );
}

/** Returns the single-column foreign keys from and to `tableName`. */
async function listForeignKeys(client, tableName) {
  const { rows } = await client.query(
    `SELECT conrelid::regclass::text AS "childTable", child.attname AS "childColumn",
            confrelid::regclass::text AS "parentTable", parent.attname AS "parentColumn",
            confdeltype IN ('a', 'r') AS "restrictsDelete"
     FROM pg_constraint
     JOIN pg_attribute child ON (child.attrelid, child.attnum) = (conrelid, conkey[1])
     JOIN pg_attribute parent ON (parent.attrelid, parent.attnum) = (confrelid, confkey[1])
     WHERE contype = 'f' AND cardinality(conkey) = 1 AND $1::regclass IN (conrelid, confrelid)
     ORDER BY conname`,
    [tableName],
  );
  return rows;
}

/** Selects the stored identifiers that start with 0, each with the form that Excel gives it as a number. */
function selectZeroPaddedIds(tableName, column) {
  return `SELECT "${column}"::text AS padded_id, ltrim("${column}"::text, '0') AS unpadded_id FROM ${tableName}
          WHERE "${column}"::text >= '0' AND "${column}"::text < '1' AND "${column}"::text ~ '^0[0-9]+$'`;
}

const LOST_ZEROS_MESSAGE = `'is the stored "' || padded_id || '" without its leading zeros; export the column as Text'`;

// The uncorrelated EXISTS skips the scan of the stored table where no staged key is a number.
function createLostZerosCheck({ tableName, keyColumns: [column] }) {
  return `SELECT row_number, '${column}', "${column}", ${LOST_ZEROS_MESSAGE}
          FROM staged_rows staged
          JOIN (${selectZeroPaddedIds(tableName, column)}) padded ON unpadded_id = "${column}"::text
          WHERE EXISTS (SELECT FROM staged_rows WHERE "${column}"::text ~ '^[1-9][0-9]*$')
            AND NOT EXISTS (SELECT FROM previous_rows WHERE "${column}" = staged."${column}")`;
}

function createParentCheck({ childColumn, parentTable, parentColumn }) {
  return `SELECT row_number, '${childColumn}', "${childColumn}",
                 coalesce(${LOST_ZEROS_MESSAGE}, 'is not among the imported ${parentTable}')
          FROM staged_rows staged
          LEFT JOIN (${selectZeroPaddedIds(parentTable, parentColumn)}) padded ON unpadded_id = "${childColumn}"::text
          WHERE "${childColumn}" IS NOT NULL
            AND NOT EXISTS (SELECT FROM ${parentTable} WHERE "${parentColumn}" = staged."${childColumn}")`;
}

function createChildCheck({ childTable, childColumn, parentColumn }) {
  return `SELECT row_number, '${parentColumn}', "${parentColumn}", 'cannot be deleted while ${childTable} refer to it'
          FROM previous_rows WHERE "${parentColumn}" IN (SELECT "${childColumn}" FROM ${childTable})`;
}

async function listChecks(client, importer, isDelete) {
  const { tableName, keyColumns, storedColumns, checks, deleteChecks } = importer;
  const foreignKeys = await listForeignKeys(client, tableName);
  if (isDelete) {
    const childKeys = foreignKeys.filter((key) => key.parentTable === tableName && key.restrictsDelete);
    return [...childKeys.map(createChildCheck), ...checks, ...deleteChecks];
  }
  const parentKeys = foreignKeys.filter(
    (key) => key.childTable === tableName && storedColumns.includes(key.childColumn),
  );
  const keyChecks = keyColumns.length === 1 ? [createLostZerosCheck(importer)] : [];
  return [...keyChecks, ...parentKeys.map(createParentCheck), ...checks];
}

/** Runs the engine's and the importer's checks on the compared rows, and returns their problems. */
export async function checkRows(client, importer, run) {
  let problems = [];
  for (const check of await listChecks(client, importer, run.isDelete)) {
    const query = typeof check === 'function' ? check(run) : check;
    problems = problems.concat(
      await queryProblems(client, query, IMPORT_LIMITS.problemCount - problems.length),
    );
  }
  return problems;
}
