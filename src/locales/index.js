import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as english from './en';
import * as traditionalChinese from './zh-Hant';

export const TRANSLATIONS = { en: { ...english }, 'zh-Hant': { ...traditionalChinese } };

export const i18n = createInstance().use(initReactI18next);

i18n.init({
  resources: { en: { translation: TRANSLATIONS.en }, 'zh-Hant': { translation: TRANSLATIONS['zh-Hant'] } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text. HTML documents escape their own values.
  interpolation: { escapeValue: false },
});
