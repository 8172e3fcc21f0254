import { getLocalisedField } from '@banyan/domain/languages';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../utils/formatDates';

/** Returns `t` and the other functions that depend on the chosen language. */
export function useLocale() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  return useMemo(
    () => ({
      t,
      language,
      formatDate: (value, patternName, zone) => formatDate(value, language, patternName, zone),
      formatDateRange: (startDate, endDate) =>
        startDate === endDate
          ? formatDate(endDate, language)
          : t('common.dateRange', {
              startDate: formatDate(startDate, language),
              endDate: formatDate(endDate, language),
            }),
      /** Returns `record.<fieldName>_en` or `record.<fieldName>_zh`. */
      localiseField: (record, fieldName) => getLocalisedField(record, fieldName, language),
      /** Returns the API's reason for a request's `error`, or the app's own text for its code. */
      describeError: (error) => error.reason ?? t([`common.errors.${error.code}`, 'common.errors.unknown']),
    }),
    [t, language],
  );
}
