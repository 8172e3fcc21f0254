import { DateTime } from 'luxon';

const DATE_PATTERNS = {
  en: {
    date: 'd LLL yyyy',
    dayMonth: 'd LLL',
    month: 'LLLL yyyy',
    shortMonth: 'LLL yyyy',
    monthName: 'LLL',
    year: 'yyyy',
    weekday: 'ccc',
    weekdayDate: 'ccc, d LLL yyyy',
    time: 'HH:mm',
    dateTime: 'd LLL yyyy, HH:mm',
  },
  'zh-Hant': {
    date: 'yyyy年M月d日',
    dayMonth: 'M月d日',
    month: 'yyyy年M月',
    shortMonth: 'yyyy年M月',
    monthName: 'M月',
    year: 'yyyy',
    weekday: 'ccc',
    weekdayDate: 'yyyy年M月d日（ccc）',
    time: 'HH:mm',
    dateTime: 'yyyy年M月d日 HH:mm',
  },
};

// Luxon has English names built in and asks Intl for others. Hermes on iOS reports no part for a weekday alone.
const CHINESE_WEEKDAYS = ['週一', '週二', '週三', '週四', '週五', '週六', '週日'];

/**
 * Formats a calendar date (`YYYY-MM-DD`) or an ISO time with the pattern `patternName`.
 * A time is shown in `zone`, by default the phone's; a calendar date is the same in every zone.
 */
export function formatDate(value, language, patternName = 'date', zone = 'system') {
  const dateTime = DateTime.fromISO(value, { zone, locale: 'en-US' });
  const pattern = DATE_PATTERNS[language][patternName];
  return dateTime.toFormat(
    language === 'en' ? pattern : pattern.replace('ccc', CHINESE_WEEKDAYS[dateTime.weekday - 1]),
  );
}

/** Returns today's calendar date in the phone's time zone. */
export function getLocalDate() {
  return DateTime.now().toISODate();
}
