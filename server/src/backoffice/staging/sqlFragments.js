/** Returns `columns` as a quoted SQL list, qualified by `tableAlias` where given. */
export function listColumns(columns, tableAlias) {
  return columns.map((column) => (tableAlias ? `${tableAlias}."${column}"` : `"${column}"`)).join(', ');
}

/** Returns the SQL condition that two tables are equal in `columns`. */
export function matchColumns(columns, firstAlias, secondAlias) {
  return `(${listColumns(columns, firstAlias)}) = (${listColumns(columns, secondAlias)})`;
}
