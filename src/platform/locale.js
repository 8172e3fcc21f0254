import { getLocales } from 'expo-localization';

export const locale = {
  getLanguageTag: () => getLocales()[0].languageTag,
};
