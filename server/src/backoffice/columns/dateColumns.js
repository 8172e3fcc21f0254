import { BUSINESS_TIME_ZONE, getMonth } from '@banyan/domain/dates';
import { DateTime, FixedOffsetZone, Info } from 'luxon';

import { memoiseParser } from './memoiseParser.js';
import { CellError } from '../importErrors.js';

const YEAR_RANGE = { min: 1970, max: 2100 };
const EXCEL_EPOCH = DateTime.utc(1899, 12, 30);
const SECONDS_PER_DAY = 86_400;
const MONTH_NAMES = Info.months('long', { locale: 'en' }).map((name) => name.toLowerCase());

const SERIAL_NUMBER_PATTERN = /^\d{5}([.,]\d+)?$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? |\(?星期.\)?/;
const TIME_PATTERN =
  /(?:t|,? |(?<=日))(?<dayPeriod>[上下]午)? ?(?<hour>\d\d?):(?<minute>\d\d)(?::(?<second>\d\d)(?:\.\d+)?)? ?(?<meridiem>[ap]m)? ?(?<zoneName>z|utc|gmt|hkt)? ?(?:(?<offsetHours>[+-]\d\d?):?(?<offsetMinutes>\d\d)?)?$/;
const ORDER_DEPENDENT_PATTERN =
  /(?<!\d)(?<first>\d\d?)[-/. ] ?(?<second>\d\d?)[-/. ] ?(?<year>\d{4}|\d\d)(?![\d:])/;
const DATE_PATTERNS = [
  /^(?<year>\d{4}) ?[-/.年 ] ?(?<month>\d\d?|[a-z]{3,}) ?[-/.月 ] ?(?<day>\d\d?) ?[日號]?$/,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<day>\d\d?)(?:st|nd|rd|th)?[-/. ]*(?<month>[a-z]{3,})[-/., ]*(?<year>\d{4}|\d\d)$/,
  /^(?<month>[a-z]{3,})[-/. ]+(?<day>\d\d?)(?:st|nd|rd|th)?[-/, ]+(?<year>\d{4}|\d\d)$/,
  new RegExp(`^${ORDER_DEPENDENT_PATTERN.source}$`),
];
const MONTH_PATTERNS = [
  /^(?<year>\d{4}) ?[-/.年] ?(?<month>\d\d) ?月?$/,
  /^(?<year>\d{4}) ?[-/年] ?(?<month>\d) ?月?$/,
  /^(?<year>\d{4})(?<month>\d\d)$/,
  /^(?<month>\d\d?)[-/.](?<year>\d{4})$/,
  /^(?<month>[a-z]{3,})[-/., ]*(?<year>\d{4}|\d\d)$/,
];

function normaliseDateText(text) {
  return text.normalize('NFKC').toLowerCase().replace(WEEKDAY_PATTERN, '').replace(/\s+/g, ' ').trim();
}

function matchGroups(patterns, text) {
  return patterns.find((pattern) => pattern.test(text))?.exec(text).groups;
}

/** Returns `dmy`, `mdy` or `ambiguous` where the reading of `text` depends on the date order. */
export function getDateOrderEvidence(text) {
  if (/^\d{4}/.test(text)) return undefined;
  const groups = ORDER_DEPENDENT_PATTERN.exec(text.normalize('NFKC'))?.groups;
  if (!groups) return undefined;
  const [first, second] = [Number(groups.first), Number(groups.second)];
  if (first === second || Math.min(first, second) > 12) return undefined;
  if (first > 12) return 'dmy';
  return second > 12 ? 'mdy' : 'ambiguous';
}

function getDateUnits({ year, first, second, month, day = 1 }, dateOrder) {
  if (first) [day, month] = dateOrder === 'mdy' ? [second, first] : [first, second];
  const century = Number(year) < YEAR_RANGE.min % 100 ? 2000 : 1900;
  return {
    year: Number(year) + (year.length === 2 ? century : 0),
    month: Number(month) || MONTH_NAMES.findIndex((name) => name.startsWith(month)) + 1,
    day: Number(day),
  };
}

function getTimeUnits({ hour = 0, minute = 0, second = 0, meridiem, dayPeriod }) {
  const isTwelveHourClock = Boolean(meridiem ?? dayPeriod) && hour <= 12;
  const afternoonHours = meridiem === 'pm' || dayPeriod === '下午' ? 12 : 0;
  return {
    hour: isTwelveHourClock ? (hour % 12) + afternoonHours : Number(hour),
    minute: Number(minute),
    second: Number(second),
  };
}

function getZone({ zoneName = 'hkt', offsetHours, offsetMinutes = '00' }) {
  if (offsetHours) return FixedOffsetZone.parseSpecifier(`utc${offsetHours}:${offsetMinutes}`);
  return zoneName === 'hkt' ? BUSINESS_TIME_ZONE : 'utc';
}

function formatSerialNumber(text) {
  const dayCount = Number(text.replace(',', '.'));
  const dateTime = EXCEL_EPOCH.plus({ seconds: Math.round(dayCount * SECONDS_PER_DAY) });
  return Number.isInteger(dayCount) ? dateTime.toISODate() : dateTime.toISO({ includeOffset: false });
}

function createDateTime(dateGroups, timeGroups, dateOrder) {
  const units = { ...getDateUnits(dateGroups, dateOrder), ...getTimeUnits(timeGroups) };
  const dateTime = DateTime.fromObject(units, { zone: getZone(timeGroups) });
  if (!dateTime.isValid) {
    const orderText =
      dateGroups.first && dateOrder ? ` in the file's date order, ${dateOrder} (see --date-order)` : '';
    throw new CellError(`is not a valid ${timeGroups.hour ? 'date and time' : 'date'}${orderText}`);
  }
  if (units.year < YEAR_RANGE.min || units.year > YEAR_RANGE.max) {
    throw new CellError(`is not a date in the years ${YEAR_RANGE.min} to ${YEAR_RANGE.max}`);
  }
  return dateTime.setZone(BUSINESS_TIME_ZONE);
}

function parseDateTime(text, { dateOrder }) {
  const normalisedText = normaliseDateText(
    SERIAL_NUMBER_PATTERN.test(text) ? formatSerialNumber(text) : text,
  );
  const timeMatch = TIME_PATTERN.exec(normalisedText);
  const dateGroups = matchGroups(DATE_PATTERNS, normalisedText.slice(0, timeMatch?.index));
  if (!dateGroups) throw new CellError('is not a date; write it as YYYY-MM-DD');
  return {
    dateTime: createDateTime(dateGroups, timeMatch?.groups ?? {}, dateOrder),
    hasTime: Boolean(timeMatch),
  };
}

/** A calendar date, as `YYYY-MM-DD`. */
export function defineDate({ isFutureAllowed = true } = {}) {
  return {
    usesDateOrder: true,
    parse: memoiseParser((text, format) => {
      const date = parseDateTime(text, format).dateTime.toISODate();
      if (isFutureAllowed || date <= format.today) return date;
      throw new CellError(`is in the future (today is ${format.today} in Hong Kong)`);
    }),
  };
}

/** An instant, as an ISO string in UTC. A time without an offset is Hong Kong time. */
export function defineDateTime({ isTimeRequired = true } = {}) {
  return {
    usesDateOrder: true,
    parse(text, format) {
      const { dateTime, hasTime } = parseDateTime(text, format);
      if (isTimeRequired && !hasTime) throw new CellError('has no time; write it as YYYY-MM-DD HH:MM');
      return dateTime.toUTC().toISO();
    },
  };
}

/** A month, as `YYYY-MM`. A full date gives its month, because Excel turns a typed month into a date. */
export function defineMonth() {
  return {
    usesDateOrder: true,
    parse: memoiseParser((text, format) => {
      const monthGroups = matchGroups(MONTH_PATTERNS, normaliseDateText(text));
      const dateTime = monthGroups ? createDateTime(monthGroups, {}) : parseDateTime(text, format).dateTime;
      return getMonth(dateTime.toISODate());
    }),
  };
}
