import { createRequire } from 'node:module';

import { parseCalendarDate } from '@banyan/domain/dates';
import { getLocalisedField } from '@banyan/domain/languages';

const require = createRequire(import.meta.url);

const DOCUMENT_TEXT = {
  en: {
    title: 'Fund Factsheet',
    unitPrice: 'Unit price',
    million: 'million',
    datePattern: "'As at' d LLLL yyyy",
  },
  'zh-Hant': { title: '基金便覽', unitPrice: '單位價格', million: '百萬', datePattern: '截至yyyy年M月d日' },
};

/** Returns the labels of a factsheet in `language`. Most are those of the app's own fund screens. */
export function createDocumentText(language, date) {
  const { datePattern, ...labels } = DOCUMENT_TEXT[language];
  return {
    ...require(`../../../src/locales/${language}/funds.json`),
    ...labels,
    common: require(`../../../src/locales/${language}/common.json`),
    reportingDate: parseCalendarDate(date).setLocale('en').toFormat(datePattern),
    localiseField: (record, fieldName) => getLocalisedField(record, fieldName, language),
  };
}
