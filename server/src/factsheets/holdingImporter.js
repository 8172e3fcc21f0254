import {
  defineDate,
  defineEnum,
  defineIdentifier,
  definePercent,
  defineText,
  makeOptional,
} from '../backoffice/columns/index.js';
import { defineImporter } from '../backoffice/defineImporter.js';

// In percentage points. Published shares are rounded, so they seldom sum to exactly 100.
const ROUNDING_TOLERANCE = 1;
const MAX_TOP_HOLDINGS = 10;

const EDITION_CHECK = `
  SELECT row_number, 'date', date, 'is not the date of an imported factsheet of ' || fund_id
  FROM staged_rows staged
  WHERE fund_id IN (SELECT id FROM funds)
    AND NOT EXISTS (SELECT FROM factsheets WHERE (fund_id, date) = (staged.fund_id, staged.date))`;

const PERCENT_TOTAL_CHECK = `
  SELECT row_number, 'percent', trim_scale(percent),
         format('is part of a section (%s, %s, %s) that sums to %s, %s 100',
                fund_id, date, section, trim_scale(total), CASE WHEN total > 100 THEN 'above' ELSE 'below' END)
  FROM (SELECT *, sum(percent) OVER (PARTITION BY fund_id, date, section) AS total FROM staged_rows) staged
  WHERE (total > ${100 + ROUNDING_TOLERANCE} OR section = 'assetAllocation' AND total < ${100 - ROUNDING_TOLERANCE})
    AND NOT EXISTS (
      SELECT FROM rejected_rows WHERE fund_id = staged.fund_id AND (date = staged.date OR date IS NULL)
    )`;

const TOP_HOLDING_COUNT_CHECK = `
  SELECT row_number, 'name_en', name_en, 'is beyond the ${MAX_TOP_HOLDINGS} largest holdings of its edition'
  FROM (
    SELECT *, row_number() OVER (PARTITION BY fund_id, date ORDER BY percent DESC, row_number) AS size_rank
    FROM staged_rows WHERE section = 'topHoldings'
  ) staged
  WHERE size_rank > ${MAX_TOP_HOLDINGS}`;

export const holdingImporter = defineImporter({
  type: 'factsheet-holdings',
  tableName: 'factsheet_holdings',
  keyColumns: ['fund_id', 'date'],
  itemColumns: ['section', 'name_en'],
  columns: {
    fund_id: defineIdentifier(),
    date: defineDate({ isFutureAllowed: false }),
    section: defineEnum(['assetAllocation', 'topHoldings'], {
      'top ten holdings': 'topHoldings',
      'top 10 holdings': 'topHoldings',
    }),
    name_en: defineText(),
    name_zh: makeOptional(defineText()),
    // Negative cash takes another share past 100.
    percent: definePercent({ scale: 2, min: -10, max: 110 }),
  },
  checks: [EDITION_CHECK, PERCENT_TOTAL_CHECK, TOP_HOLDING_COUNT_CHECK],
});
