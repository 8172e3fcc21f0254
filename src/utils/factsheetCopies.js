import { getLocalisedField } from '@banyan/domain/languages';

import { getDocumentId } from './factsheets';
import { i18n } from '../locales';

// A file name has at most 255 bytes, and a Chinese character takes 3.
const MAX_NAME_LENGTH = 70;

/** Removes the characters that a file system or Android's URI parser refuses. */
function sanitiseName(name) {
  const safeName = name
    .replace(/[[{]/g, '(')
    .replace(/[\]}]/g, ')')
    .replace(/[/\\:|]/g, '-')
    .replace(/[\s*?"<>^`#]+/g, ' ')
    .replace(/^[. ]+/, '');
  return Array.from(safeName).slice(0, MAX_NAME_LENGTH).join('').trim();
}

/** Describes the copy of `factsheet` on the phone. A scheme-wide document is named after `scheme`. */
export function createCopy({ factsheet, fund, scheme }) {
  const { date, language, isSchemeWide } = factsheet;
  const { name_en, name_zh } = (isSchemeWide && scheme) || fund;
  const name = sanitiseName(getLocalisedField({ name_en, name_zh }, 'name', language));
  return {
    ...factsheet,
    id: getDocumentId(factsheet),
    fileName: `${i18n.t('factsheets.fileName', { name, date, lng: language })}.pdf`,
    fundId: fund.id,
    schemeId: fund.schemeId,
    name_en,
    name_zh,
  };
}

/** True if `fund` has a later edition than `copy`, or a corrected file of the same one. */
export function isCopyOutdated(copy, fund) {
  return Boolean(
    fund?.factsheetDate >= copy.date &&
    fund.latestFactsheets.every((factsheet) => getDocumentId(factsheet) !== copy.id),
  );
}

/** Returns the first of `copies` that is an outdated factsheet of `fund`. */
export function findOutdatedCopy(copies, fund) {
  const isSchemeWide = fund.latestFactsheets.some((factsheet) => factsheet.isSchemeWide);
  const coversFund = (copy) =>
    copy.fundId === fund.id || (isSchemeWide && copy.isSchemeWide && copy.schemeId === fund.schemeId);
  return copies.find((copy) => coversFund(copy) && isCopyOutdated(copy, fund));
}
