export const LANGUAGES = ['en', 'zh-Hant'];

/** Maps a BCP 47 tag to a supported language: any Chinese or Cantonese tag to `zh-Hant`, the rest to `en`. */
export function matchLanguage(languageTag) {
  return /^(zh|yue)\b/i.test(languageTag ?? '') ? 'zh-Hant' : 'en';
}

/** Returns `record.<fieldName>_zh` for `zh-Hant` where it has a value, otherwise `record.<fieldName>_en`. */
export function getLocalisedField(record, fieldName, language) {
  return (language === 'zh-Hant' && record[`${fieldName}_zh`]) || record[`${fieldName}_en`];
}
