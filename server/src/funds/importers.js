import { AMOUNT_MISMATCH_SQL, selectDealingPrices } from '../accounts/importers/dealingPrices.js';
import { checkPriceAlerts } from '../alerts/checkPriceAlerts.js';
import {
  defineDate,
  defineDecimal,
  defineEnum,
  defineIdentifier,
  defineInteger,
  makeOptional,
  defineText,
} from '../backoffice/columns/index.js';
import { defineImporter } from '../backoffice/defineImporter.js';

const FUND_TYPES = ['equity', 'bond', 'mixedAssets', 'guaranteed', 'moneyMarket', 'mpfConservative'];
const MAX_OBJECTIVE_LENGTH = 4000;

const SCHEME_CHANGE_CHECK = `
  WITH moved AS MATERIALIZED (
    SELECT staged.row_number, id, staged.scheme_id, previous.scheme_id AS previous_scheme_id
    FROM staged_rows staged JOIN previous_rows previous USING (id) WHERE staged.scheme_id <> previous.scheme_id
  )
  SELECT row_number, 'scheme_id', scheme_id,
         'cannot replace ' || previous_scheme_id || ', whose accounts have transactions or directions in the fund'
  FROM moved
  WHERE EXISTS (SELECT FROM transactions WHERE fund_id = moved.id)
     OR EXISTS (SELECT FROM directions WHERE fund_id = moved.id)`;

// A transaction needs the price it was dealt at, unless an earlier one also fits its amount, and it needs
// some price on or after its date.
const REQUIRED_PRICE_CHECK = `
  WITH remaining_prices AS NOT MATERIALIZED (
    SELECT * FROM prices WHERE (fund_id, date) NOT IN (SELECT fund_id, date FROM previous_rows)
  ), fund_transactions AS NOT MATERIALIZED (
    SELECT * FROM transactions WHERE fund_id IN (SELECT fund_id FROM previous_rows)
  ), dealing_prices AS MATERIALIZED (
    ${selectDealingPrices({ transactions: 'fund_transactions', prices: 'remaining_prices' })}
  ), invalid AS (
    SELECT fund_id, date, last_date, min(id) AS transaction_id
    FROM fund_transactions JOIN dealing_prices USING (fund_id, date)
    WHERE nav IS NULL OR ${AMOUNT_MISMATCH_SQL} GROUP BY fund_id, date, last_date
  ), required_prices (fund_id, transaction_id, date) AS (
    SELECT fund_id, transaction_id,
           (SELECT max(date) FROM prices WHERE fund_id = invalid.fund_id AND date <= invalid.date)
    FROM invalid
    UNION ALL
    SELECT fund_id, transaction_id,
           (SELECT min(date) FROM prices WHERE fund_id = invalid.fund_id AND date >= invalid.date)
    FROM invalid WHERE date > last_date
  )
  SELECT row_number, 'date', date, 'has a price that transaction ' || min(transaction_id) || ' needs'
  FROM previous_rows JOIN required_prices USING (fund_id, date) GROUP BY row_number, date`;

async function checkNewestPrices(client, { now }) {
  const { rows } = await client.query(`
    SELECT fund_id FROM staged_rows staged GROUP BY fund_id
    HAVING max(date) = (SELECT max(date) FROM prices WHERE fund_id = staged.fund_id)`);
  if (rows.length > 0) await checkPriceAlerts(client, { fundIds: rows.map((row) => row.fund_id), now });
}

const schemeImporter = defineImporter({
  type: 'schemes',
  tableName: 'schemes',
  keyColumns: ['id'],
  columns: { id: defineIdentifier(), name_en: defineText(), name_zh: makeOptional(defineText()) },
});

const fundImporter = defineImporter({
  type: 'funds',
  tableName: 'funds',
  keyColumns: ['id'],
  columns: {
    id: defineIdentifier(),
    scheme_id: defineIdentifier(),
    name_en: defineText(),
    name_zh: makeOptional(defineText()),
    risk_class: makeOptional(defineInteger({ min: 1, max: 7 })),
    fund_type: makeOptional(
      defineEnum(FUND_TYPES, Object.fromEntries(FUND_TYPES.map((type) => [`${type} fund`, type]))),
    ),
    objective_en: makeOptional(defineText({ maxLength: MAX_OBJECTIVE_LENGTH })),
    objective_zh: makeOptional(defineText({ maxLength: MAX_OBJECTIVE_LENGTH })),
  },
  checks: [SCHEME_CHANGE_CHECK],
});

// A corrected price is not checked against stored transactions: their own corrections are checked against
// the stored price, so one of the two has to be accepted first.
const priceImporter = defineImporter({
  type: 'prices',
  tableName: 'prices',
  keyColumns: ['fund_id', 'date'],
  columns: {
    fund_id: defineIdentifier(),
    date: defineDate({ isFutureAllowed: false }),
    nav: defineDecimal({ scale: 4, max: 99_999_999 }),
  },
  deleteChecks: [REQUIRED_PRICE_CHECK],
  afterApply: checkNewestPrices,
});

export const FUND_IMPORTERS = [schemeImporter, fundImporter, priceImporter];
