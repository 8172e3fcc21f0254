import { createCopy, findOutdatedCopy, isCopyOutdated } from './factsheetCopies';
import { formatFileSize } from './factsheets';
import { formatExpenseRatio, formatFundSize, formatYearlyCost } from './fundFacts';
import { COPY, FACTSHEET, FUND } from '../testing/factsheetFixtures';

const getFileName = (names, language = 'en') =>
  createCopy({ factsheet: { ...FACTSHEET, language }, fund: { ...FUND, ...names } }).fileName;

const withEdition = (date, overrides) => ({
  ...FUND,
  factsheetDate: date,
  latestFactsheets: [
    { ...FACTSHEET, date, documentUrl: 'https://api.banyan.example/documents/b2.pdf', ...overrides },
  ],
});

test.each([
  ['HK/China [A] (Acc) Fund', 'HK-China (A) (Acc) Fund'],
  ['../S&P 500: "Plus"?\nFund', '-S&P 500- Plus Fund'],
])('the file of %j has a readable name', (fundName, expectedName) => {
  expect(getFileName({ name_en: fundName })).toBe(`${expectedName} Factsheet 2026-11-30.pdf`);
});

test('a Chinese factsheet has a Chinese file name of at most 255 bytes', () => {
  expect(getFileName({}, 'zh-Hant')).toBe('增長基金 基金便覽 2026-11-30.pdf');
  expect(Buffer.byteLength(getFileName({ name_zh: '基'.repeat(200) }, 'zh-Hant'))).toBeLessThanOrEqual(255);
});

test('a copy is outdated by a later edition or a corrected file, and not by a withdrawal', () => {
  const funds = [
    FUND,
    withEdition('2027-02-28'),
    withEdition(COPY.date),
    withEdition('2026-08-31'),
    undefined,
  ];
  expect(funds.map((fund) => isCopyOutdated(COPY, fund))).toEqual([false, true, true, false, false]);
});

test('only a scheme-wide copy counts for the other funds of its scheme', () => {
  const schemeCopy = { ...COPY, isSchemeWide: true };
  const otherFund = { ...withEdition('2027-02-28', { isSchemeWide: true }), id: 'F2' };
  expect(findOutdatedCopy([COPY, schemeCopy], otherFund)).toBe(schemeCopy);
  expect(findOutdatedCopy([schemeCopy], { ...otherFund, schemeId: 'S2' })).toBeUndefined();
});

test('file sizes change unit at 1,000 KB', () => {
  expect([0, 1, 412_000, 999_001, 20_450_001].map(formatFileSize)).toEqual([
    '0 KB',
    '1 KB',
    '412 KB',
    '1.0 MB',
    '20.5 MB',
  ]);
});

test.each([
  ['0.77', '0.77%', 'HK$77.00'],
  ['1.23455', '1.23455%', 'HK$123.46'],
  ['1', '1.00%', 'HK$100.00'],
])(
  'an expense ratio of %s shows as %s and costs %s on HK$10,000',
  (expenseRatio, expectedRatio, expectedCost) => {
    expect([formatExpenseRatio(expenseRatio), formatYearlyCost(expenseRatio)]).toEqual([
      expectedRatio,
      expectedCost,
    ]);
  },
);

test.each([
  ['12345000000.00', 'HK$12.35 billion', 'HK$123.45億'],
  ['45600000.00', 'HK$45.60 million', 'HK$4,560.00萬'],
  ['9500.00', 'HK$9,500.00', 'HK$9,500.00'],
])('a fund size of %s shows as %s and %s', (amount, ...expectedTexts) => {
  expect(['en', 'zh-Hant'].map((language) => formatFundSize(amount, language))).toEqual(expectedTexts);
});
