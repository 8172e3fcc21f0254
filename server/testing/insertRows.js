/** Inserts `rows`, objects with the same column names, into `tableName` without an importer's checks. */
export async function insertRows(pool, tableName, rows) {
  const columnList = Object.keys(rows[0]).join(', ');
  await pool.query(
    `INSERT INTO ${tableName} (${columnList})
     SELECT ${columnList} FROM json_populate_recordset(null::${tableName}, $1)`,
    [JSON.stringify(rows)],
  );
}

/** Inserts one member for each of `memberIds`, with the email address `<id>@example.com`. */
export function insertMembers(pool, memberIds, columnOverrides) {
  const members = memberIds.map((id, index) => ({
    id,
    name_en: `Member ${id}`,
    mobile: `+852${55550000 + index}`,
    email: `${id}@example.com`,
    ...columnOverrides,
  }));
  return insertRows(pool, 'members', members);
}
