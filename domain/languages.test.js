import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getLocalisedField, matchLanguage } from './languages.js';

test('matchLanguage selects Traditional Chinese for Chinese and Cantonese locales only', () => {
  for (const tag of ['zh-HK', 'zh-TW', 'yue-Hant-HK', 'zh']) assert.equal(matchLanguage(tag), 'zh-Hant');
  for (const tag of ['en-HK', 'zu-ZA', undefined]) assert.equal(matchLanguage(tag), 'en');
});

test('getLocalisedField falls back to English', () => {
  assert.equal(getLocalisedField({ name_en: 'Bond', name_zh: '債券' }, 'name', 'zh-Hant'), '債券');
  assert.equal(getLocalisedField({ name_en: 'Bond', name_zh: null }, 'name', 'zh-Hant'), 'Bond');
  assert.equal(getLocalisedField({ name_en: 'Bond', name_zh: '債券' }, 'name', 'en'), 'Bond');
});
