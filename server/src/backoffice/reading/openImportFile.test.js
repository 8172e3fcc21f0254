import assert from 'node:assert/strict';
import { truncate } from 'node:fs/promises';
import { after, beforeEach, test } from 'node:test';

import writeWorkbook from 'write-excel-file/node';

import {
  assertProblems,
  queryArrays,
  resetImportFixtures,
  writeImportFile,
} from '../../../testing/importFixtures.js';
import { startTestServer } from '../../../testing/testServer.js';
import { IMPORT_LIMITS } from '../limits.js';
import { runImport } from '../runImport.js';

const context = await startTestServer({ now: '2024-07-01T00:30:00+08:00' });
const { pool } = context;
beforeEach(() => resetImportFixtures(pool));
after(context.close);

const EXPECTED_PRICES = [
  ['2023-03-04', '1.2340'],
  ['2023-03-14', '1234.5000'],
];
const CLEAN_CSV = 'fund_id,date,nav\nF1,2023-03-04,1.234\nF1,2023-03-14,1234.5\n';

async function importContent(content, { extension, ...options } = {}) {
  return runImport(context, {
    type: 'prices',
    filePath: await writeImportFile(context, content, extension),
    ...options,
  });
}

async function importWorkbook(sheets, options) {
  return importContent(await writeWorkbook(sheets).toBuffer(), { extension: 'xlsx', ...options });
}

async function assertImportedPrices(expectedPrices = EXPECTED_PRICES) {
  assert.deepEqual(
    await queryArrays(pool, `SELECT date, nav FROM prices WHERE date < '2024-01-01' ORDER BY date`),
    expectedPrices,
  );
}

const EQUIVALENT_FILES = {
  'a BOM and CRLF': `\ufeff${CLEAN_CSV.replaceAll('\n', '\r\n')}`,
  'CR line endings': CLEAN_CSV.replaceAll('\n', '\r'),
  'tabs and an empty first column':
    '\tfund_id\tdate\tnav\n\tF1\t2023-03-04\t1.234\n\tF1\t2023-03-14\t1,234.5',
  'vertical bars': CLEAN_CSV.replaceAll(',', '|'),
  'a sep= line and decimal commas': 'sep=;\nfund_id;date;nav\nF1;04.03.2023;1,234\nF1;14.03.2023;1.234,5\n',
  'title rows, empty rows and a repeated header': `"Prices; daily, 2023"\n\n${CLEAN_CSV},,\nfund_id,date,nav\n`,
  'reordered, respelled and extra columns':
    'NAV , Note,Fund ID,Date\n1.234,5" disk,F1,2023-03-04\n "HK$1,234.50",,F1,2023-03-14',
  'month-first dates that a later row proves': 'fund_id,date,nav\nF1,3/4/2023,1.234\nF1,3/14/2023,1234.5',
  'a trailing delimiter on each row': 'fund_id,date,nav\nF1,2023-03-04,1.234,\nF1,2023-03-14,1234.5,',
};

for (const [description, content] of Object.entries(EQUIVALENT_FILES)) {
  test(`reads a file with ${description}`, async () => {
    await importContent(content);
    await assertImportedPrices();
  });
}

const REFUSED_FILES = {
  'ambiguous dates': [
    'fund_id,date,nav\nF1,04/03/2023,1',
    /row 2, column date: "04\/03\/2023".*--date-order dmy\|mdy/,
  ],
  'mixed date orders': ['fund_id,date,nav\nF1,14/03/2023,1\nF1,03/15/2023,1', /row 3.*date order, dmy/],
  'an ambiguous decimal mark': ['fund_id;date;nav\nF1;2023-03-04;1,234', /row 2.*decimal mark/],
  'an unquoted thousands separator': ['fund_id,date,nav\nF1,2023-03-04,1,234.5', /row 2.*quote any value/],
  'a cell shifted into an empty column': [
    'fund_id,date,nav,note\nF1,2023-03-04,1,\nF1,2023-03-14,1,234.5,',
    /row 3.*quote any value/,
  ],
  'an unclosed quote': [`Title\n${CLEAN_CSV}F1,"2023-03-15,1\n`, /row 5: a quotation mark is not closed/],
  'a missing column': ['fund_id,date,price\nF1,2023-03-04,1', /missing columns: nav.*"price".*--column nav=/],
  'a repeated column': ['fund_id,date,nav,NAV\nF1,2023-03-04,1,2', /more than one column named nav/],
  'invalid UTF-8': [Buffer.from(`\ufeff${CLEAN_CSV}`, 'utf16le'), /--encoding/],
  'invalid UTF-8 after many valid rows': [
    Buffer.from(`${CLEAN_CSV}${'F1,2023-03-04,1\n'.repeat(30_000)}\xe9`, 'latin1'),
    /--encoding/,
  ],
  'an oversized row': [`${CLEAN_CSV}${'x'.repeat(IMPORT_LIMITS.rowBytes + 2)}`, /row 4.*limit of 2 MB/],
  'no content': ['', /is empty/],
};

for (const [description, [content, expectedMessage]] of Object.entries(REFUSED_FILES)) {
  test(`refuses a file with ${description}`, async () => {
    await assert.rejects(importContent(content), expectedMessage);
    await assertImportedPrices([]);
  });
}

test('numbers rows as a spreadsheet shows them', async () => {
  const content =
    'sep=,\n"Two-line\ntitle"\n\nfund_id,date,nav,"a\nnote"\nF1,2023-03-04,1,"a\nb"\n\nF1,2023-03-14,x,\n';
  for (const lineEnding of ['\n', '\r\n']) {
    await assertProblems(importContent(content.replaceAll('\n', lineEnding)), [[6, 'nav', /not a number/]]);
  }
});

test('decodes the encoding that the operator names', async () => {
  const content = Buffer.concat([
    Buffer.from('id,name_en,name_zh\nS9,Scheme,'),
    Buffer.from('a4a4a4e5', 'hex'),
  ]);
  await importContent(content, { type: 'schemes', encoding: 'big5' });
  assert.deepEqual(await queryArrays(pool, `SELECT name_zh FROM schemes WHERE id = 'S9'`), [['中文']]);
});

test('reads date cells, serial numbers and float error from the sheet that has the columns', async () => {
  const data = [
    ['Prices'],
    [],
    ['Fund ID', 'Date', 'NAV'],
    ['F1', { value: new Date('2023-03-04'), format: 'mm/dd/yyyy' }, 1.2340000000000002],
    ['F1', 44999, 1234.5],
  ];
  await importWorkbook([
    { sheet: 'Cover', data: [['Date']] },
    { sheet: 'Prices', data },
  ]);
  await assertImportedPrices();
  await assertProblems(importWorkbook([[], ...data, ['F1', 'x', 1]]), [[7, 'date', /not a date/]]);
});

test('asks for --sheet where several sheets have the columns', async () => {
  const sheets = EXPECTED_PRICES.map(([date, nav]) => ({
    sheet: date,
    data: [
      ['fund_id', 'date', 'nav'],
      ['F1', date, nav],
    ],
  }));
  await assert.rejects(importWorkbook(sheets), /2023-03-04, 2023-03-14.*--sheet/);
  await importWorkbook(sheets, { sheetName: '2023-03-14' });
  await assertImportedPrices(EXPECTED_PRICES.slice(1));
});

const ACCOUNT_OPTIONS = {
  type: 'accounts',
  constants: { member_id: 'M1', scheme_id: 'S1', type: 'personal' },
};

test('reads the leading zeros, prefix and percent sign of a number format, but not its rounding', async () => {
  const data = [
    ['account_no', 'vesting_percent'],
    [
      { value: 123, format: '000000' },
      { value: 0.5, format: '0%' },
    ],
    [
      { value: 7, format: '"A-"000' },
      { value: 0.5725, format: '0%' },
    ],
    [
      { value: 9000, format: '#,##0' },
      { value: 0.5, format: '0' },
    ],
    ['B', { value: 0, format: '0;-0;"-"' }],
  ];
  await importWorkbook(data, ACCOUNT_OPTIONS);
  assert.deepEqual(
    await queryArrays(
      pool,
      'SELECT account_no, vesting_percent FROM accounts WHERE vesting_percent < 100 ORDER BY 2',
    ),
    [
      ['B', '0.00'],
      ['9000', '0.50'],
      ['000123', '50.00'],
      ['A-007', '57.25'],
    ],
  );
});

test('refuses workbook numbers that lost digits or leading zeros, and formulas without a result', async () => {
  const data = [
    ['account_no', 'vesting_percent'],
    [1, 100],
    [1234567890123450000, 100],
    ['003', { type: 'Formula', value: '25*2' }],
  ];
  await assertProblems(importWorkbook(data, ACCOUNT_OPTIONS), [
    [2, 'account_no', /"001" without its leading zeros/],
    [3, 'account_no', /drops digits/],
    [4, 'vesting_percent', /without a saved result/],
  ]);
});

test('refuses a spreadsheet error value in an optional column, but not in an ignored one', async () => {
  const content =
    'account_no,employer_name,vesting_percent,note\n001,#N/A,,\n002,,#DIV/0!,\n003,#1 Tailor,,#REF!';
  await assertProblems(importContent(content, ACCOUNT_OPTIONS), [
    [2, 'employer_name', /spreadsheet error/],
    [3, 'vesting_percent', /spreadsheet error/],
  ]);
});

test('refuses oversized, damaged and unsupported files', async () => {
  const filePath = await writeImportFile(context, '', 'xlsx');
  await truncate(filePath, IMPORT_LIMITS.workbookBytes + 1);
  await assert.rejects(runImport(context, { type: 'prices', filePath }), /exceeds the limit.*save it as CSV/);
  await assert.rejects(importContent(CLEAN_CSV, { extension: 'xlsx' }), /not an XLSX workbook/);
  await assert.rejects(importContent(CLEAN_CSV, { extension: 'xls' }), /as CSV or XLSX/);
});
