import { readFile } from 'node:fs/promises';

import { sumDecimals } from '@banyan/domain/decimals';
import { parse } from 'csv-parse/sync';
import { extractText } from 'unpdf';

import { expect, test, TEST_LOGINS } from './support/fixtures.js';

const member = TEST_LOGINS.longHistory;

const STATEMENT_LABELS = {
  en: { buttonName: 'Statement PDF', title: 'Banyan MPF account statement' },
  'zh-Hant': { buttonName: '結單 PDF', title: '榕樹強積金帳戶結單' },
};

for (const [language, { buttonName, title }] of Object.entries(STATEMENT_LABELS)) {
  test(`the statement prints in ${language} with the balance, and imported text stays text`, async ({
    app,
    server,
  }, testInfo) => {
    await server.pool.query(
      "UPDATE accounts SET employer_name = '<b>A&B</b>' WHERE employer_name IS NOT NULL",
    );
    // A headless browser cannot close the print dialog, so the test prints the document itself.
    await app.page.context().addInitScript(() => (window.print = () => {}));
    await app.open('/account', { language, member });
    const totalBalance = await app.getByText(/^HK\$/).first().textContent();
    const [statement] = await Promise.all([app.page.waitForEvent('popup'), app.pressButton(buttonName)]);
    await expect(statement.getByRole('heading', { level: 1 })).toHaveText(title);

    const pdfBytes = new Uint8Array(
      await statement.pdf({ path: testInfo.outputPath('statement.pdf'), preferCSSPageSize: true }),
    );
    const { text } = await extractText(pdfBytes, { mergePages: true });
    expect(text).toContain(totalBalance);
    expect(text).toContain('<b>A&B</b>');
  });
}

test("the CSV's contributions and transfers add up to the money in of the selected period", async ({
  app,
  server,
}) => {
  const { body: overview } = await (await server.signIn(member.memberId)).get('/account');
  const { returns, accountNo } = overview.accounts.find(({ type }) => type === 'contribution');
  await app.open('/account', { member });
  await app.getByRole('radio', 'Contribution').click();
  await app.getByRole('radiogroup', 'Statement period').getByRole('radio', { name: '5Y' }).click();
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton('Transactions CSV'),
  ]);

  const text = await readFile(await download.path(), 'utf8');
  const rows = parse(text, { bom: true, columns: true });
  const inflowRows = rows.filter((row) => ['Contribution', 'Transfer in'].includes(row['Transaction type']));
  expect(text[0]).toBe('\ufeff');
  expect(new Set(rows.map((row) => row.Account))).toEqual(new Set([`No. ${accountNo}`]));
  expect(sumDecimals(inflowRows.map((row) => row['Amount (HKD)'])).toFixed(2)).toBe(
    returns.find(({ period }) => period === '5Y').inflows,
  );
});
