import { TRANSLATIONS } from './index';

function flattenEntries(translations, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

function mapPlaceholdersByKey(language) {
  const entries = flattenEntries(TRANSLATIONS[language]);
  return Object.fromEntries(entries.map(([key, text]) => [key, new Set(text.match(/\{\{\w+\}\}/g))]));
}

test('both languages have the same keys and placeholders', () => {
  expect(mapPlaceholdersByKey('zh-Hant')).toEqual(mapPlaceholdersByKey('en'));
});

test('the Chinese text uses Hong Kong terms', () => {
  const entries = flattenEntries(TRANSLATIONS['zh-Hant']);
  expect(entries.filter(([, text]) => /報酬率|提撥|雇主|線上/.test(text))).toEqual([]);
});
