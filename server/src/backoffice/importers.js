import { ACCOUNT_IMPORTERS } from '../accounts/importers/index.js';
import { FACTSHEET_IMPORTERS } from '../factsheets/importers.js';
import { FUND_IMPORTERS } from '../funds/importers.js';
import { MEMBER_IMPORTERS } from '../members/importers.js';
import { NEWS_IMPORTERS } from '../news/importers.js';
import { SEMINAR_IMPORTERS } from '../seminars/importers.js';
import { SWITCH_IMPORTERS } from '../switches/importers.js';

/** Every importer, each after those whose rows it refers to. */
export const IMPORTERS = [
  ...FUND_IMPORTERS,
  ...MEMBER_IMPORTERS,
  ...ACCOUNT_IMPORTERS,
  ...SEMINAR_IMPORTERS,
  ...FACTSHEET_IMPORTERS,
  ...NEWS_IMPORTERS,
  ...SWITCH_IMPORTERS,
];
