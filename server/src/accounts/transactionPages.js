import { parseCalendarDate } from '@banyan/domain/dates';
import { CONTRIBUTION_SOURCES } from '@banyan/domain/transactionKinds';

import { isAccountOwner, readTransactionGroups } from './queries.js';
import { ApiError } from '../http/ApiError.js';

// PostgreSQL text cannot contain NUL, so no key field does.
const KEY_SEPARATOR = '\0';
const KEY_FIELD_COUNT = 4;

function assertCalendarDate(date) {
  if (!/^[1-9]\d{3}-\d\d-\d\d$/.test(date) || !parseCalendarDate(date).isValid) {
    throw new ApiError('invalidRequest');
  }
}

function encodeKey(key) {
  return Buffer.from(key.join(KEY_SEPARATOR)).toString('base64url');
}

function decodeCursor(cursor) {
  const key = Buffer.from(cursor, 'base64url').toString().split(KEY_SEPARATOR);
  if (key.length !== KEY_FIELD_COUNT) throw new ApiError('invalidRequest');
  assertCalendarDate(key[0]);
  return key;
}

const getSourceIndex = (part) => CONTRIBUTION_SOURCES.indexOf(part.contributionSource);

function mapGroupRow({ account_no: accountNo, date, kind, period, amount, parts }) {
  return {
    id: encodeKey([date, accountNo, kind, period]),
    accountNo,
    date,
    kind,
    contributionPeriod: period || null,
    amount,
    parts: parts.sort((left, right) => getSourceIndex(left) - getSourceIndex(right)),
  };
}

/** Returns the body of `GET /account/transactions`. An item's `id` is also the cursor of the items after it. */
export async function readTransactionPage(pool, memberId, query) {
  const { accountNo, kind: kinds, startDate, endDate, cursor, limit } = query;
  [startDate, endDate].filter(Boolean).forEach(assertCalendarDate);
  const rows = await readTransactionGroups(pool, {
    memberId,
    accountNo,
    kinds,
    startDate,
    endDate,
    cursorKey: cursor && decodeCursor(cursor),
    limit: limit + 1,
  });
  if (rows.length === 0 && accountNo && !(await isAccountOwner(pool, { memberId, accountNo }))) {
    throw new ApiError('notFound');
  }
  const items = rows.slice(0, limit).map(mapGroupRow);
  return { items, nextCursor: rows.length > limit ? items.at(-1).id : null };
}
