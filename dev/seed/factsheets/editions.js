import { getBusinessDate, parseCalendarDate } from '@banyan/domain/dates';
import { LANGUAGES } from '@banyan/domain/languages';

import { FUNDS } from '../funds/index.js';
import { VALUE_SCHEME } from '../funds/valueScheme.js';

const ENGLISH_ONLY_FUND_ID = 'BMT-EUE';
// By fund ID or scheme ID. The other funds have one edition.
const EDITION_COUNTS = { 'BMT-CAF': 4, 'BMT-A65': 2, 'BMT-HKE': 2, 'BMT-GRB': 0, [VALUE_SCHEME.id]: 2 };
const PUBLICATION_DELAY_MONTHS = 2;

function planFactsheets(today) {
  const latestMonth = parseCalendarDate(today).minus({ months: PUBLICATION_DELAY_MONTHS });
  return FUNDS.flatMap(({ id: fundId, scheme_id: schemeId }) => {
    const languages = fundId === ENGLISH_ONLY_FUND_ID ? ['en'] : LANGUAGES;
    const dates = Array.from(
      { length: EDITION_COUNTS[fundId] ?? EDITION_COUNTS[schemeId] ?? 1 },
      (_, index) => latestMonth.minus({ quarters: index }).endOf('month').toISODate(),
    );
    return dates.flatMap((date) => languages.map((language) => ({ fundId, date, language })));
  });
}

/**
 * Resolves to the PDFs to generate, `[{ name, date, language, funds }]`: those of the stored editions if there
 * are any. The Value Scheme publishes one document for all its funds.
 */
export async function listDocuments({ pool, clock }) {
  const { rows } = await pool.query('SELECT fund_id AS "fundId", date, language FROM factsheets');
  const factsheets = rows.length > 0 ? rows : planFactsheets(getBusinessDate(clock.now()));
  const documentsByName = {};
  for (const fund of FUNDS) {
    for (const { date, language } of factsheets.filter(({ fundId }) => fundId === fund.id)) {
      const name = `${fund.scheme_id === VALUE_SCHEME.id ? fund.scheme_id : fund.id} ${date} ${language}`;
      documentsByName[name] ??= { name, date, language, funds: [] };
      documentsByName[name].funds.push(fund);
    }
  }
  return Object.values(documentsByName);
}
