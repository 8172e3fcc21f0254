import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  defineBoolean,
  defineDate,
  defineDateTime,
  defineDecimal,
  defineEmail,
  defineEnum,
  defineIdentifier,
  defineInteger,
  defineLanguage,
  defineMonth,
  definePercent,
  definePhone,
  defineText,
  defineUrl,
} from './index.js';
import { CellError } from '../importErrors.js';

const DEFAULT_FORMAT = { dateOrder: 'dmy', decimalMark: '.', today: '2024-07-01' };

/** `cases` is `[expected, ...texts]`, where a RegExp as `expected` matches the message of a refusal. */
function describeColumn(title, columnType, cases, formatOverrides) {
  const format = { ...DEFAULT_FORMAT, ...formatOverrides };
  describe(title, () => {
    for (const [expected, ...texts] of cases) {
      test(
        expected instanceof RegExp ? `refuses with ${expected}` : `reads ${JSON.stringify(expected)}`,
        () => {
          for (const text of texts) {
            const parseText = () => columnType.parse(text, format);
            if (!(expected instanceof RegExp)) assert.equal(parseText(), expected, text);
            else
              assert.throws(
                parseText,
                (error) => error instanceof CellError && expected.test(error.message),
                text,
              );
          }
        },
      );
    }
  });
}

describeColumn('date', defineDate({ isFutureAllowed: false }), [
  ['2024-03-05', '2024-03-05', '2024/3/5', '2024.03.05', '20240305', '5/3/2024', '05.03.24', '45356'],
  ['2023-09-01', '1-Sep-23', '1 Sept 2023', '01SEP2023', 'Friday, September 1, 2023', '1st September 2023'],
  [
    '2024-02-29',
    '2024年2月29日',
    '2024 年 2 月 29 日（星期四）',
    '２０２４－０２－２９',
    '29/2/2024 0:00',
    '2024-02-28T16:00:00Z',
  ],
  ['2024-07-01', '2024-07-01'],
  [/future/, '2024-07-02'],
  [/not a valid date/, '2023-02-29', '5 Foo 2024', '2024-00-05'],
  [/date order, dmy/, '03/25/2024'],
  [/years 1970 to 2100/, '1900-01-01', '00001'],
  [/not a date/, '5-Mar', '2024-03', '########'],
]);

describeColumn('date in month-first order', defineDate(), [['2024-05-03', '5/3/2024']], { dateOrder: 'mdy' });

describeColumn('date and time', defineDateTime(), [
  ['2024-03-05T11:30:00.000Z', '2024-03-05 19:30', '5/3/2024 7:30 PM', '2024年3月5日 下午7:30', '45356.8125'],
  [
    '2024-03-05T04:00:00.000Z',
    '2024-03-05T04:00:00.000Z',
    '2024-03-05T12:00+08:00',
    '2024-03-04 23:00 -0500',
  ],
  ['2024-03-04T16:15:00.000Z', '5 Mar 2024 12:15 am', '2024-03-05 00:15 HKT'],
  [/has no time/, '2024-03-05'],
  [/not a valid date and time/, '2024-03-05 25:00'],
]);

describeColumn('month', defineMonth(), [
  [
    '2024-03',
    '2024-03',
    '2024/3',
    '202403',
    '03/2024',
    'Mar-24',
    'March 2024',
    '2024年3月',
    '1/3/2024',
    '45352',
  ],
  [/not a/, '2024-13', '2024.1', '2024'],
]);

const amountType = defineDecimal({ scale: 2, max: 1_000_000_000 });

describeColumn('decimal', amountType, [
  [
    '1234.5',
    '1234.5',
    '1,234.50',
    'HK$1,234.50',
    '1 234.5',
    '1234.5 HKD',
    '１２３４．５',
    '1234.5000',
    '1.2345E+03',
  ],
  ['288.06', '288.05999999999995', '288.06000000000006'],
  ['0.05', '5E-02'],
  [/greater than 0/, '-7.5E-01'],
  [/more than 2 decimal places/, '288.061'],
  [/scientific notation/, '1.23E+06'],
  [/greater than 0/, '0', '-5', '(5.00)'],
  [/at most/, '1000000000.01'],
  [/not a number/, '12,34', 'NaN', 'US$5', '1.2.3'],
]);

describeColumn('decimal with a decimal comma', amountType, [['1234.5', '1234,5', '1.234,50']], {
  decimalMark: ',',
});

describeColumn('integer', defineInteger({ min: 1, max: 7 }), [
  [3, '3', '3.0'],
  [/whole number/, '3.5'],
  [/at least 1/, '0'],
]);

describeColumn('percent', definePercent({ scale: 1 }), [['12.5', '12.5', '12.5%', '12.5 ％']]);

describeColumn('identifier', defineIdentifier(), [
  ['007', '007', '="007"', "'007"],
  ['1E5', '1E5'],
  [/scientific notation/, '1.23457E+11', '1,23457E+11'],
  [/invisible character/, 'A\u200b1'],
  [/longer than 64/, 'A'.repeat(65)],
]);

describeColumn('phone', definePhone(), [
  ['+85291234567', '9123 4567', '85291234567', '(852) 9123-4567', '0085291234567', "'+85291234567"],
  ['+447700900123', '+44 7700 900123'],
  [/scientific notation/, '8.52912E+10'],
  [/country code/, '447700900123', '+8529123456'],
]);

describeColumn('email', defineEmail(), [
  ["o'neil+mpf@example.com.hk", "o'neil+mpf@example.com.hk"],
  [/not one email/, 'a@example.com; b@example.com', 'a@example'],
]);

describeColumn('URL', defineUrl(), [
  ['https://example.com/j?id=1', 'https://example.com/j?id=1'],
  [/http or https/, 'ftp://example.com', 'example.com'],
]);

describeColumn('enumeration', defineEnum(['switchIn']), [
  ['switchIn', 'Switch In', 'SWITCH_IN'],
  [/not one of switchIn/, 'switch'],
]);

describeColumn('boolean', defineBoolean(), [
  [true, 'TRUE', 'Yes', '1', '是'],
  [false, 'false', 'N', '0', '否'],
]);

describeColumn('language', defineLanguage(), [['zh-Hant', 'ZH_HANT', 'zh-HK', '中文']]);

describeColumn('text', defineText(), [
  ['a\nb', 'a\r\nb'],
  ['a b', 'a\u00a0b'],
]);
