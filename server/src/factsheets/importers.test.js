import assert from 'node:assert/strict';
import { readdir, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, beforeEach, test } from 'node:test';

import { MAX_PDF_BYTES } from './readPdf.js';
import { importRows } from '../../../dev/seed/importRows.js';
import { assertResponseSchema } from '../../testing/assertResponseSchema.js';
import { assertProblems, resetImportFixtures, writeImportFile } from '../../testing/importFixtures.js';
import { writePdf } from '../../testing/pdfFixtures.js';
import { startTestServer } from '../../testing/testServer.js';
import { runImport } from '../backoffice/runImport.js';

const server = await startTestServer({ now: '2024-08-01T04:00:00Z' });
after(() => server.close());

const EDITION = { fund_id: 'F1', date: '2024-03-31' };
const getPath = (fileName) => path.join(server.temporaryDirectory, fileName);
const fundPdfPath = await writePdf(getPath('fund.pdf'), ['Fund']);
const schemePdfPath = await writePdf(getPath('scheme.pdf'), ['Cover', 'F1', 'F2']);

const importFactsheets = (rows, options) =>
  importRows(
    server,
    'factsheets',
    rows.map((row) => ({ ...EDITION, language: 'en', file_path: fundPdfPath, ...row })),
    options,
  );

const importHoldings = (rows, options) =>
  importRows(
    server,
    'factsheet-holdings',
    rows.map(([section, name, percent]) => ({ ...EDITION, section, name_en: name, percent })),
    options,
  );

async function getValidatedBody(requestPath) {
  const { body } = await server.guest.get(requestPath).expect(200);
  await assertResponseSchema(requestPath, body);
  return body;
}

beforeEach(async () => {
  await server.pool.query('DELETE FROM factsheet_holdings; DELETE FROM factsheets');
  await resetImportFixtures(server.pool);
  await rm(server.config.documentDirectory, { recursive: true, force: true });
});

test('a relative path with spaces, brackets, Chinese and a backslash is imported and served at once', async () => {
  assert.equal((await getValidatedBody('/funds')).items[0].factsheetUrl, null);
  const bytes = await readFile(await writePdf(getPath('第一季/基金便覽 (final) [2].PDF'), ['Fund']));
  const filePath = await writeImportFile(
    server,
    'Fund ID,Date,Language,File path\nF1,31/3/2024,中文,第一季\\基金便覽 (final) [2].PDF\n',
  );
  await runImport(server, { type: 'factsheets', filePath });

  const [{ factsheetUrl, factsheetDate, latestFactsheets }] = (await getValidatedBody('/funds')).items;
  assert.equal(factsheetDate, EDITION.date);
  assert.deepEqual(latestFactsheets, [
    {
      date: EDITION.date,
      language: 'zh-Hant',
      documentUrl: factsheetUrl,
      pageNumber: null,
      byteCount: bytes.length,
      isSchemeWide: false,
    },
  ]);
  assert.deepEqual(Buffer.from(await (await fetch(factsheetUrl)).arrayBuffer()), bytes);
  assert.equal((await runImport(server, { type: 'factsheets', filePath })).unchangedCount, 1);
});

test('the newest edition is current, whatever its language and the order of import', async () => {
  await importFactsheets([{ date: '2024-06-30', language: 'zh-Hant' }]);
  await importFactsheets([{ language: 'zh-Hant' }, { language: 'en', expense_ratio: 1 }]);
  const fund = await getValidatedBody('/funds/F1');
  assert.deepEqual(
    fund.factsheets.map(({ date, language }) => `${date} ${language}`),
    ['2024-06-30 zh-Hant', '2024-03-31 en', '2024-03-31 zh-Hant'],
  );
  assert.deepEqual(fund.latestFactsheets, fund.factsheets.slice(0, 1));
  assert.deepEqual((await getValidatedBody('/funds')).items[0].latestFactsheets, fund.latestFactsheets);
  assert.deepEqual(fund.keyFacts, {
    date: '2024-06-30',
    expenseRatio: null,
    fundSize: null,
    assetAllocation: [],
    topHoldings: [],
  });
});

test('a scheme-wide document is stored once and opens at each fund’s page', async () => {
  await importFactsheets([
    { file_path: schemePdfPath, page_number: 2 },
    { file_path: schemePdfPath, page_number: 3, fund_id: 'F2' },
  ]);
  const documentNames = await readdir(server.config.documentDirectory);
  assert.equal(documentNames.length, 1);
  const documentUrl = `${server.url}/documents/${documentNames[0]}`;
  const { items } = await getValidatedBody('/funds');
  assert.deepEqual(
    items.map((fund) => fund.factsheetUrl),
    [`${documentUrl}#page=2`, `${documentUrl}#page=3`, null],
  );
  assert.equal(items[0].latestFactsheets[0].isSchemeWide, true);
});

test('each unusable file is refused by name, and the current edition stays', async () => {
  await importFactsheets([{}]);
  const currentFund = await getValidatedBody('/funds/F1');
  await writeFile(getPath('page.pdf'), '<html>Not found</html>');
  await writeFile(getPath('empty.pdf'), '');
  await writeFile(getPath('truncated.pdf'), (await readFile(schemePdfPath)).subarray(0, -40));
  await writeFile(getPath('corrupt.pdf'), '%PDF-1.7\nno objects\n%%EOF');
  await writePdf(getPath('encrypted.pdf'), ['Fund'], { userPassword: 'secret' });
  await truncate(await writePdf(getPath('large.pdf'), ['Fund']), MAX_PDF_BYTES + 1);
  const expectedMessages = {
    'page.pdf': 'is not a PDF',
    'empty.pdf': 'is not a PDF',
    'truncated.pdf': 'is not a readable PDF: the end of the file is missing',
    'corrupt.pdf': 'is not a readable PDF',
    'encrypted.pdf': 'is not a readable PDF: it needs a password',
    'large.pdf': 'is above the limit of 50 MB',
    'absent.pdf': 'was not found',
    '.': 'is not a file',
  };
  for (const [fileName, message] of Object.entries(expectedMessages)) {
    const filePath = await writeImportFile(
      server,
      `fund_id,date,language,file_path\nF1,2024-06-30,en,${fileName}\nF1,2024-06-30,zh,fund.pdf\n`,
    );
    await assert.rejects(
      runImport(server, { type: 'factsheets', filePath }),
      new RegExp(`row 2, column file_path: "${fileName}" ${message}`),
    );
  }
  assert.deepEqual(await getValidatedBody('/funds/F1'), currentFund);
});

test('a PDF that only restricts editing is accepted', async () => {
  const filePath = await writePdf(getPath('restricted.pdf'), ['Fund'], { ownerPassword: 'secret' });
  assert.equal((await importFactsheets([{ file_path: filePath }])).insertedCount, 1);
});

test('a page beyond the end is refused, also where a shorter file keeps the stored page', async () => {
  await assertProblems(importFactsheets([{ file_path: schemePdfPath, page_number: 4 }]), [
    [2, 'page_number', /beyond the end of "scheme.pdf", whose last page is 3/],
  ]);
  await importFactsheets([{ file_path: schemePdfPath, page_number: 3 }]);
  await assertProblems(importFactsheets([{}]), [[2, 'page_number', /"fund.pdf"/]]);
});

test('a future date, an unknown fund and figures that differ between languages are refused', async () => {
  await importFactsheets([{ expense_ratio: 0.77 }]);
  await assertProblems(
    importFactsheets([
      { date: '2024-08-02' },
      { fund_id: 'F9' },
      { language: 'zh-Hant', expense_ratio: 0.8 },
    ]),
    [
      [2, 'date', /future|today/],
      [3, 'fund_id', /not among the imported funds/],
      [4, 'expense_ratio', /differs from 0.77 in the en row/],
    ],
  );
  await importFactsheets(['en', 'zh-Hant'].map((language) => ({ language, expense_ratio: 0.8 })));
  assert.equal((await getValidatedBody('/funds/F1')).keyFacts.expenseRatio, '0.8');
});

test('a dry run stores no file', async () => {
  assert.equal((await importFactsheets([{}], { isDryRun: true })).insertedCount, 1);
  await assert.rejects(readdir(server.config.documentDirectory), { code: 'ENOENT' });
});

test('key facts combine an edition’s rows, and its holdings replace the earlier ones', async () => {
  await importFactsheets([
    { expense_ratio: '0.77123%' },
    { language: 'zh-Hant', fund_size: 'HK$1,234,500,000' },
  ]);
  await importHoldings([
    ['assetAllocation', 'Deposits', 100],
    ['topHoldings', 'Replaced', 5],
  ]);
  await importHoldings([
    ['Asset allocation', 'Cash', '-0.3%'],
    ['Asset allocation', 'Equities', '100.2%'],
    ['Top 10 holdings', 'Bank', 8.4],
  ]);
  assert.deepEqual((await getValidatedBody('/funds/F1')).keyFacts, {
    date: EDITION.date,
    expenseRatio: '0.77123',
    fundSize: '1234500000.00',
    assetAllocation: [
      { name_en: 'Equities', name_zh: null, percent: '100.20' },
      { name_en: 'Cash', name_zh: null, percent: '-0.30' },
    ],
    topHoldings: [{ name_en: 'Bank', name_zh: null, percent: '8.40' }],
  });
});

test('holdings need their edition, an allocation that sums to 100 and at most ten top holdings', async () => {
  await assertProblems(importHoldings([['topHoldings', 'Bank', 5]]), [
    [2, 'date', /imported factsheet of F1/],
  ]);
  await importFactsheets([{}]);
  await assertProblems(importHoldings([['assetAllocation', 'Equities', 60]]), [
    [2, 'percent', /sums to 60, below 100/],
  ]);
  const elevenHoldings = Array.from({ length: 11 }, (_, index) => [
    'topHoldings',
    `Bank ${index}`,
    index + 1,
  ]);
  await assertProblems(importHoldings(elevenHoldings), [[2, 'name_en', /10 largest/]]);
});

test('deleting an edition, after its holdings, makes the previous one current', async () => {
  await importFactsheets([{}, { date: '2023-12-31' }]);
  await importHoldings([['topHoldings', 'Bank', 5]]);
  await assertProblems(importFactsheets([{}], { isDelete: true }), [
    [2, 'date', /factsheet-holdings refer to it/],
  ]);
  await importRows(server, 'factsheet-holdings', [EDITION], { isDelete: true });
  await importFactsheets([{}], { isDelete: true });
  assert.equal((await getValidatedBody('/funds/F1')).factsheetDate, '2023-12-31');
});
