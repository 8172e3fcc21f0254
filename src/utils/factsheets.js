import { joinCaption } from './fundLabels';

const KILOBYTE = 1000;

/** Returns the factsheet in `language` among those of one `edition`, or else the one in the other language. */
export function chooseFactsheet(edition, language) {
  return edition.find((factsheet) => factsheet.language === language) ?? edition[0];
}

/** Returns the content hash, which is the same for every fund of a scheme-wide document. */
export function getDocumentId({ documentUrl }) {
  return documentUrl.split('/').pop().replace('.pdf', '');
}

/** In decimal units, as the storage settings of both platforms. */
export function formatFileSize(byteCount) {
  const kilobytes = Math.ceil(byteCount / KILOBYTE);
  return kilobytes < KILOBYTE ? `${kilobytes} KB` : `${(kilobytes / KILOBYTE).toFixed(1)} MB`;
}

/** Returns the language, size and page of a result of `chooseFactsheet`. `locale` is the result of `useLocale`. */
export function listFileDetails({ language, byteCount, pageNumber }, { t, language: appLanguage }) {
  return [
    t(`factsheets.${language === appLanguage ? 'languages' : 'onlyLanguage'}.${language}`),
    formatFileSize(byteCount),
    pageNumber && t('factsheets.page', { pageNumber }),
  ];
}

/** `30 Nov 2026 · English · 412 KB · Page 3`. */
export function describeFactsheet(factsheet, locale) {
  return joinCaption([locale.formatDate(factsheet.date), ...listFileDetails(factsheet, locale)]);
}
