/**
 * Declares one type of back-office file. The engine parses the file into temporary tables, which the
 * importer's SQL reads. Each has `row_number`, the row in the file:
 *
 * - `staged_rows`: the new and corrected rows, with absent optional columns filled from the stored rows.
 *   It omits unchanged rows and is empty under `--delete`.
 * - `previous_rows`: the stored rows that the import corrects or deletes, with all of the table's columns.
 *   They are locked until the import ends.
 * - `rejected_rows`: the rows that failed to parse or repeat a key, with null in each bad cell. A check
 *   that sums rows skips their groups, whose sums are unknown.
 *
 * The engine itself refuses repeated keys, values that break the table's single-column foreign keys, and
 * the deletion of a row that such a key references without an ON DELETE action.
 *
 * @param {object} definition
 * @param {string} definition.type Name on the command line.
 * @param {string} definition.tableName
 * @param {string[]} definition.keyColumns
 * @param {string[]} [definition.itemColumns] Where a key has several rows: the columns that tell them
 *   apart. The file's rows of a key then replace all of its stored rows.
 * @param {object} definition.columns File column name to column type, from columns/index.js or any
 *   `{ parse(text, format) }` that throws `CellError`. Flags to spread onto a type: `isInputOnly` (read by
 *   `transformRow` and not stored), `isWriteOnce` (applies only where null is stored) and `isSecret` (kept
 *   out of messages and the audit table).
 * @param {string[]} [definition.derivedColumns] Stored columns that `transformRow` or `prepareRows` sets.
 * @param {Function} [definition.transformRow] `async (values, { config, now, directory, isDryRun })` returns
 *   the values to store, or throws `new CellError(message, column)`. `directory` holds the imported file.
 *   An absent optional column is undefined. It is not called under `--delete`.
 * @param {Function} [definition.prepareRows] `async (client, run)` takes locks or edits `staged_rows`, which
 *   at that point has every valid row of the file (under `--delete`, the keys). Where it removes rows,
 *   it returns `{ skippedCount, skipReason }` for the summary.
 * @param {Array<string|Function>} [definition.checks] Queries, or functions from `run` to a pg query config.
 *   They run before any write, also under `--delete`, and select four values per problem: row number, column
 *   name, value, and a message that continues the value ("is below the 12 seats taken").
 * @param {Array<string|Function>} [definition.deleteChecks] Further checks, only under `--delete`.
 * @param {Function} [definition.afterApply] `async (client, run)` runs in the same transaction after rows were
 *   written or deleted, so never on a dry run. `run` is `{ config, now, isDelete, presentColumns }`.
 */
export function defineImporter(definition) {
  const importer = { itemColumns: [], derivedColumns: [], checks: [], deleteChecks: [], ...definition };
  const { columns, keyColumns, itemColumns, derivedColumns } = importer;
  return {
    ...importer,
    isGrouped: itemColumns.length > 0,
    uniqueColumns: [...keyColumns, ...itemColumns],
    storedColumns: [
      ...Object.keys(columns).filter((column) => !columns[column].isInputOnly),
      ...derivedColumns,
    ],
  };
}
