import {
  defineEmail,
  defineIdentifier,
  defineLanguage,
  makeOptional,
  definePhone,
  defineText,
} from '../backoffice/columns/index.js';
import { defineImporter } from '../backoffice/defineImporter.js';
import { CellError } from '../backoffice/importErrors.js';

const ARGON2ID_PATTERN =
  /^\$argon2id\$v=\d+\$m=\d+,(t=\d+,p=\d+|p=\d+,t=\d+)\$[A-Za-z0-9+/]{11,88}\$[A-Za-z0-9+/]{16,171}$/;

function parsePasswordHash(text) {
  if (!ARGON2ID_PATTERN.test(text)) throw new CellError('is not an Argon2id PHC string');
  return text;
}

// Sign-in accepts an ID or a username in any letter case, so each must identify one member.
const SIGN_IN_NAME_CHECK = `
  WITH names AS (
    SELECT row_number, id, 'id' AS column_name, id AS name FROM staged_rows
    UNION ALL
    SELECT row_number, id, 'username', username FROM staged_rows WHERE username IS NOT NULL
  ), owners AS (
    SELECT id, lower(name) AS lower_name FROM names
    UNION ALL SELECT id, lower(id) FROM members
    UNION ALL SELECT id, lower(username) FROM members
  )
  SELECT row_number, column_name, name, 'is also the ID or username of member ' || min(owners.id)
  FROM names JOIN owners ON lower_name = lower(name) AND owners.id <> names.id
  GROUP BY row_number, column_name, name`;

const memberImporter = defineImporter({
  type: 'members',
  tableName: 'members',
  keyColumns: ['id'],
  columns: {
    id: defineIdentifier(),
    name_en: defineText(),
    name_zh: makeOptional(defineText()),
    mobile: definePhone(),
    email: defineEmail(),
    language: makeOptional(defineLanguage(), 'en'),
    username: makeOptional({ ...defineIdentifier(), isWriteOnce: true }),
    password_hash: makeOptional({ parse: parsePasswordHash, isWriteOnce: true, isSecret: true }),
  },
  checks: [SIGN_IN_NAME_CHECK],
});

export const MEMBER_IMPORTERS = [memberImporter];
