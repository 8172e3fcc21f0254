import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listDocuments } from './editions.js';
import { generateKeyFacts } from './keyFacts.js';
import { renderDocument } from './renderDocument.js';
import { listPrices } from '../../../server/src/funds/queries.js';
import { FUNDS } from '../funds/index.js';
import { importRows } from '../importRows.js';

function listHoldingRows(documents) {
  return documents
    .filter(({ language }) => language === 'en')
    .flatMap(({ date, funds }) =>
      funds.flatMap((fund) => {
        const keyFacts = generateKeyFacts(fund, date);
        return ['assetAllocation', 'topHoldings'].flatMap((section) =>
          keyFacts[section].map((asset) => ({ fund_id: fund.id, date, section, ...asset })),
        );
      }),
    );
}

/** Writes `document` into `outputDirectory`, and resolves to its rows of the `factsheets` import. */
async function writeDocument(document, pricesByFundId, outputDirectory) {
  const { name, date, language, funds } = document;
  const pages = funds.map((fund) => ({
    fund,
    keyFacts: generateKeyFacts(fund, date),
    prices: pricesByFundId.get(fund.id).filter((price) => price.date <= date),
  }));
  const filePath = path.join(outputDirectory, `${name}.pdf`);
  await writeFile(filePath, await renderDocument({ date, language, pages }));
  return pages.map(({ fund, keyFacts }, pageIndex) => ({
    fund_id: fund.id,
    date,
    language,
    file_path: filePath,
    page_number: pages.length > 1 ? pageIndex + 1 : null,
    expense_ratio: keyFacts.expenseRatio,
    fund_size: keyFacts.fundSize,
  }));
}

/** Generates and imports the factsheets. On a seeded database it regenerates the stored editions' files. */
export async function seedFactsheets(context) {
  const documents = await listDocuments(context);
  const pricesByFundId = new Map();
  for (const { id } of FUNDS) pricesByFundId.set(id, await listPrices(context.pool, id));

  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'banyan-factsheets-'));
  try {
    const rows = [];
    for (const document of documents)
      rows.push(...(await writeDocument(document, pricesByFundId, outputDirectory)));
    await importRows(context, 'factsheets', rows);
    await importRows(context, 'factsheet-holdings', listHoldingRows(documents));
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}
