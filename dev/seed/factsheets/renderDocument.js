import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

import { createCanvas } from './canvas.js';
import { createDocumentText } from './documentText.js';
import { drawPercentRows, drawPriceChart, drawTiles } from './drawFigures.js';
import {
  calculateCalendarYearReturns,
  calculateTrailingReturns,
} from '../../../server/src/funds/performance.js';
import { SCHEMES } from '../funds/index.js';

// In points, on A4.
const PAGE = { x: 0, width: 596 };
const CONTENT = { x: 40, width: 515 };
const LEFT_COLUMN = { x: 40, width: 245 };
const RIGHT_COLUMN = { x: 310, width: 245 };

const CALENDAR_YEAR_COUNT = 5;
const LONG_NAME_LENGTH = 40;

const getSchemeName = (fund, text) =>
  text.localiseField(
    SCHEMES.find(({ id }) => id === fund.scheme_id),
    'name',
  );

function drawHeader({ drawText, fillRectangle }, { fund }, text) {
  const fundName = text.localiseField(fund, 'name');
  const nameSize = fundName.length > LONG_NAME_LENGTH ? 15 : 22;
  fillRectangle({ ...PAGE, y: 0 }, 120, 'navyDark');
  fillRectangle({ ...PAGE, y: 120 }, 3, 'goldFill');
  drawText(text.common.appName, { ...CONTENT, y: 38 }, { size: 13, color: 'gold', isBold: true });
  drawText(text.title, { ...CONTENT, y: 38 }, { size: 11, color: 'white', align: 'right' });
  drawText(fundName, { ...CONTENT, y: 80 }, { size: nameSize, color: 'white', isBold: true });
  drawText(getSchemeName(fund, text), { ...CONTENT, y: 100 }, { size: 10, color: 'white' });
  drawText(text.reportingDate, { ...CONTENT, y: 100 }, { size: 10, color: 'gold', align: 'right' });
}

function drawOverview(canvas, { fund, keyFacts, prices }, text) {
  const { facts } = text;
  const sizeInMillions = (keyFacts.fundSize / 1e6).toLocaleString('en', { minimumFractionDigits: 1 });
  canvas.drawText(
    text.localiseField(fund, 'objective'),
    canvas.drawHeading(facts.objective, { ...CONTENT, y: 154 }),
  );
  const tiles = [
    [text.unitPrice, `HK$${prices.at(-1).nav}`],
    [facts.fundType, text.types[fund.fund_type]],
    [facts.riskClass, fund.risk_class ? `${fund.risk_class} / 7` : text.common.notRated],
    [facts.expenseRatio, `${keyFacts.expenseRatio}%`],
    [facts.fundSize, `HK$${sizeInMillions} ${text.million}`],
  ];
  drawTiles(canvas, tiles, { ...CONTENT, y: 198 });
}

function drawPerformance(canvas, { prices }, { returns, unitPrice }) {
  const { drawHeading } = canvas;
  drawPriceChart(canvas, prices, drawHeading(`${unitPrice} (HK$)`, { ...LEFT_COLUMN, y: 276 }));
  const trailingRows = calculateTrailingReturns(prices).map(({ period, rateOfReturn, annualised }) => [
    annualised && period !== '1Y'
      ? returns.annualised.replace('{{period}}', returns.periods[period])
      : returns.periods[period],
    rateOfReturn,
  ]);
  drawPercentRows(canvas, trailingRows, drawHeading(returns.title, { ...RIGHT_COLUMN, y: 276 }));
  const yearTiles = calculateCalendarYearReturns(prices)
    .slice(-CALENDAR_YEAR_COUNT)
    .map(({ year, rateOfReturn }) => [String(year), `${rateOfReturn}%`]);
  drawHeading(returns.calendarYears, { ...CONTENT, y: 440 });
  drawTiles(canvas, yearTiles, { ...CONTENT, y: 456 });
}

function drawPortfolio(canvas, { keyFacts }, { facts, localiseField }) {
  const drawSection = (section, column, options) =>
    drawPercentRows(
      canvas,
      keyFacts[section].map((asset) => [localiseField(asset, 'name'), asset.percent]),
      canvas.drawHeading(facts[section], { ...column, y: 536 }),
      options,
    );
  drawSection('assetAllocation', LEFT_COLUMN, { hasBars: true });
  drawSection('topHoldings', RIGHT_COLUMN);
}

function drawFooter({ drawText, fillRectangle }, pageLabel, text) {
  const style = { size: 7.5, color: 'secondary' };
  fillRectangle({ ...CONTENT, y: 788 }, 0.5, 'divider');
  drawText(text.returns.disclaimer, { ...CONTENT, y: 804 }, style);
  drawText(pageLabel, { ...CONTENT, y: 804 }, { ...style, align: 'right' });
}

/** Resolves to the bytes of a PDF of `pages`, `[{ fund, keyFacts, prices }]`. Equal input gives equal bytes. */
export function renderDocument({ date, language, pages }) {
  const text = createDocumentText(language, date);
  const [{ fund }] = pages;
  const subject = pages.length > 1 ? getSchemeName(fund, text) : text.localiseField(fund, 'name');
  const pdf = new PDFDocument({
    autoFirstPage: false,
    displayTitle: true,
    lang: language,
    info: { Title: `${subject} – ${text.title}`, Author: text.common.appName, CreationDate: new Date(date) },
  });
  const canvas = createCanvas(pdf);
  pages.forEach((page, pageIndex) => {
    pdf.addPage({ size: 'A4', margin: 0 });
    for (const drawSection of [drawHeader, drawOverview, drawPerformance, drawPortfolio])
      drawSection(canvas, page, text);
    drawFooter(canvas, `${pageIndex + 1} / ${pages.length}`, text);
  });
  pdf.end();
  return buffer(pdf);
}
