import {
  defineEnum,
  defineIdentifier,
  makeOptional,
  definePercent,
  defineText,
} from '../../backoffice/columns/index.js';
import { defineImporter } from '../../backoffice/defineImporter.js';

const SCHEME_CHANGE_CHECK = `
  SELECT staged.row_number, 'scheme_id', staged.scheme_id,
         'cannot replace ' || previous.scheme_id || ', whose funds are in the account''s transactions or directions'
  FROM staged_rows staged JOIN previous_rows previous USING (account_no)
  WHERE staged.scheme_id <> previous.scheme_id
    AND (EXISTS (SELECT FROM transactions WHERE account_no = staged.account_no)
      OR EXISTS (SELECT FROM directions WHERE account_no = staged.account_no))`;

/** Refuses staged rows whose `fund_id` is outside the scheme of their `account_no`. */
export const FUND_SCHEME_CHECK = `
  SELECT row_number, 'fund_id', fund_id,
         format('is in scheme %s, but account %s is in scheme %s', funds.scheme_id, account_no, accounts.scheme_id)
  FROM staged_rows JOIN accounts USING (account_no) JOIN funds ON funds.id = fund_id
  WHERE funds.scheme_id <> accounts.scheme_id`;

export const accountImporter = defineImporter({
  type: 'accounts',
  tableName: 'accounts',
  keyColumns: ['account_no'],
  columns: {
    account_no: defineIdentifier(),
    member_id: defineIdentifier(),
    scheme_id: defineIdentifier(),
    type: defineEnum(['contribution', 'personal', 'tvc']),
    employer_name: makeOptional(defineText()),
    vesting_percent: makeOptional(definePercent({ scale: 2 }), '100'),
  },
  checks: [SCHEME_CHANGE_CHECK],
});
