import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { languageSelected, selectLanguage } from '../../store/settingsSlice';
import { SegmentedControl } from '../SegmentedControl/SegmentedControl';

// Each language is named in itself, whichever is selected.
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'zh-Hant', label: '繁體中文' },
];

export function LanguageSelector() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <SegmentedControl
      label={t('common.language')}
      options={LANGUAGE_OPTIONS}
      value={useSelector(selectLanguage)}
      onChange={(language) => dispatch(languageSelected(language))}
    />
  );
}
