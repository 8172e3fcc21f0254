import initialiseCanvasKit from 'canvaskit-wasm';

const WIDTH = 800;
const HEIGHT = 450;
const [NAVY, NAVY_DARK, BLUE, TINT] = ['#1C467C', '#0D2847', '#5B8FCB', '#E8EEF7'];
const [GOLD, GOLD_DARK, CREAM, TEAL] = ['#F2CF5B', '#D4AF37', '#FFF6D9', '#2A9D8F'];

const formatRectangle = (x, y, width, height) => `M${x} ${y}h${width}v${height}h${-width}z`;
const formatCircle = (x, y, radius) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;

function formatColumns(heights, { left, baseline, width, step }) {
  return heights
    .map((height, index) => formatRectangle(left + index * step, baseline - height, width, height))
    .join('');
}

const formatCoins = (x, coinCount) =>
  Array.from({ length: coinCount }, (_, index) => `M${x + (index % 2) * 8} ${362 - index * 32}h78`).join('');

const TREND_PATH = 'M0 350L110 300 190 326 300 236 380 268 480 176 560 204 680 104';

/** Each is a background colour followed by layers: `[colour, SVG path, strokeWidth?]`. */
const ILLUSTRATIONS = {
  harbour: [
    CREAM,
    [GOLD, formatCircle(590, 150, 80)],
    [BLUE, 'M0 250Q150 110 330 200T800 190V340H0z'],
    [
      NAVY,
      formatColumns([70, 120, 90, 160, 110, 250, 130, 180, 100, 140, 80, 110], {
        left: 20,
        baseline: 340,
        width: 54,
        step: 64,
      }),
    ],
    [NAVY_DARK, formatRectangle(0, 338, WIDTH, 112)],
    [GOLD, 'M530 368h120M555 392h70M578 416h24', 6],
    [BLUE, 'M90 376h110M250 406h130', 6],
  ],
  trend: [
    NAVY_DARK,
    [NAVY, `${TREND_PATH}L800 130V450H0z`],
    [BLUE, 'M0 112H800M0 225H800M0 338H800', 0.6],
    [GOLD, `${TREND_PATH}L800 130`, 10],
    [CREAM, formatCircle(680, 104, 18)],
  ],
  bars: [
    TINT,
    [NAVY, formatColumns([260, 230, 190, 160], { left: 150, baseline: 390, width: 76, step: 106 })],
    [GOLD_DARK, formatRectangle(574, 270, 76, 120)],
    [TEAL, 'M188 90L294 120 400 160 506 190 612 230', 9],
    [NAVY_DARK, 'M110 392H690', 6],
  ],
  allocation: [
    CREAM,
    [NAVY, formatCircle(400, 225, 165)],
    [GOLD_DARK, 'M400 225V60A165 165 0 0 0 243 276z'],
    [TEAL, 'M400 225L243 276A165 165 0 0 0 400 390z'],
    [CREAM, 'M400 50V400M400 225L233 279', 8],
    [CREAM, formatCircle(400, 225, 92)],
  ],
  savings: [
    NAVY,
    [NAVY_DARK, formatRectangle(0, 380, WIDTH, 70)],
    [GOLD_DARK, formatCoins(150, 2) + formatCoins(426, 6), 26],
    [GOLD, formatCoins(288, 4) + formatCoins(564, 9), 26],
  ],
  shield: [
    TINT,
    [NAVY, 'M400 55L540 108V220Q540 340 400 398Q260 340 260 220V108z'],
    [GOLD, 'M338 226L384 272 468 178', 26],
  ],
};

function drawIllustration(canvasKit, [backgroundColour, ...layers]) {
  const canvas = canvasKit.MakeCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  Object.assign(context, { lineCap: 'round', lineJoin: 'round' });
  for (const [colour, svgPath, strokeWidth] of [
    [backgroundColour, formatRectangle(0, 0, WIDTH, HEIGHT)],
    ...layers,
  ]) {
    Object.assign(context, { fillStyle: colour, strokeStyle: colour, lineWidth: strokeWidth });
    context[strokeWidth ? 'stroke' : 'fill'](canvas.makePath2D(svgPath));
  }
  const dataUrl = canvas.toDataURL();
  canvas.dispose();
  return dataUrl;
}

/** Resolves to a PNG data URL for each illustration name. */
export async function drawIllustrations() {
  const canvasKit = await initialiseCanvasKit();
  return Object.fromEntries(
    Object.entries(ILLUSTRATIONS).map(([name, illustration]) => [
      name,
      drawIllustration(canvasKit, illustration),
    ]),
  );
}
