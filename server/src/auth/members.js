/**
 * Looks up a member ID or username as typed; a member ID takes precedence. Resolves to `{ member, subject }`,
 * where `member` can be undefined and `subject` keys the rate limits, for unknown members as for known ones.
 */
export async function identifyMember(pool, username) {
  const identifier = username
    .normalize('NFKC')
    .replace(/[\p{Cc}\p{Cf}]/gu, '')
    .trim();
  const compactIdentifier = identifier.replace(/\s/g, '');
  const { rows } = await pool.query(
    `SELECT id, password_hash AS "passwordHash" FROM members
     WHERE lower(id) IN (lower($1), lower($2)) OR lower(username) IN (lower($1), lower($2))
     ORDER BY lower(id) = lower($1) DESC, (lower(username) = lower($1)) IS TRUE DESC, lower(id) = lower($2) DESC
     LIMIT 1`,
    [identifier, compactIdentifier],
  );
  const [member] = rows;
  return { member, subject: member?.id ?? compactIdentifier.toLowerCase() };
}

/** Serialises password resets and biometric enrolments of `memberId` until the transaction ends. */
export async function lockMember(client, memberId) {
  await client.query('SELECT FROM members WHERE id = $1 FOR NO KEY UPDATE', [memberId]);
}
