import { COLORS } from './canvas.js';

const ROW_HEIGHT = 18;
const TILE_GAP = 8;
const CHART_HEIGHT = 96;
const CHART_POINT_COUNT = 260;
const AXIS_WIDTH = 28;

/** `tiles` is `[[label, value]]`. */
export function drawTiles({ pdf, drawText }, tiles, box) {
  const width = (box.width + TILE_GAP) / tiles.length - TILE_GAP;
  tiles.forEach(([label, value], index) => {
    const x = box.x + index * (width + TILE_GAP);
    pdf.roundedRect(x, box.y, width, 44, 6).fill(COLORS.tile);
    drawText(label, { x, y: box.y + 17, width }, { size: 7.5, color: 'secondary', align: 'center' });
    drawText(value, { x, y: box.y + 32, width }, { isBold: true, align: 'center' });
  });
}

/** `rows` is `[[label, percent]]`. With `hasBars`, each row has a bar of its share. */
export function drawPercentRows({ drawText, fillRectangle }, rows, box, { hasBars } = {}) {
  rows.forEach(([label, percent], index) => {
    const rowBox = { ...box, y: box.y + index * (hasBars ? 1.7 : 1) * ROW_HEIGHT };
    const ruleBox = { ...rowBox, y: rowBox.y + 5 };
    drawText(label, rowBox);
    drawText(`${percent}%`, rowBox, { isBold: true, align: 'right' });
    fillRectangle(ruleBox, hasBars ? 5 : 0.5, 'divider');
    if (hasBars) fillRectangle({ ...ruleBox, width: (box.width * percent) / 100 }, 5, 'navy');
  });
}

export function drawPriceChart({ pdf, drawText, fillRectangle }, prices, box) {
  const step = Math.ceil(prices.length / CHART_POINT_COUNT);
  const navs = prices
    .filter((_, index) => (prices.length - 1 - index) % step === 0)
    .map(({ nav }) => Number(nav));
  const [minNav, maxNav] = [Math.min(...navs), Math.max(...navs)];
  const plotBox = { ...box, width: box.width - AXIS_WIDTH };
  const bottom = box.y + CHART_HEIGHT;
  const scaleNav = (nav) => bottom - ((nav - minNav) / (maxNav - minNav)) * CHART_HEIGHT;
  const points = navs.map((nav, index) => [
    box.x + (index / (navs.length - 1)) * plotBox.width,
    scaleNav(nav),
  ]);

  pdf.polygon(...points, [box.x + plotBox.width, bottom], [box.x, bottom]).fill(COLORS.tile);
  const axisStyle = { size: 7, color: 'secondary' };
  for (const nav of [minNav, (minNav + maxNav) / 2, maxNav]) {
    fillRectangle({ ...plotBox, y: scaleNav(nav) }, 0.5, 'divider');
    drawText(nav.toFixed(2), { ...box, y: scaleNav(nav) + 2 }, { ...axisStyle, align: 'right' });
  }
  pdf
    .path(`M${points.join('L')}`)
    .lineJoin('round')
    .stroke(COLORS.navy);
  const yearBox = { ...plotBox, y: bottom + 12 };
  drawText(prices[0].date.slice(0, 4), yearBox, axisStyle);
  drawText(prices.at(-1).date.slice(0, 4), yearBox, { ...axisStyle, align: 'right' });
}
