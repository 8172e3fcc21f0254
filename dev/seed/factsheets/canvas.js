import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

export const COLORS = {
  navy: '#1C467C',
  navyDark: '#0D2847',
  gold: '#F2CF5B',
  goldFill: '#D4AF37',
  tile: '#F0F4F9',
  divider: '#E5E7EB',
  text: '#1A1D23',
  secondary: '#5F6368',
  white: '#FFFFFF',
};

const FONTS = Object.entries({
  latinRegular: 'poppins/400Regular/Poppins_400Regular.ttf',
  latinBold: 'poppins/600SemiBold/Poppins_600SemiBold.ttf',
  chineseRegular: 'noto-sans-hk/400Regular/NotoSansHK_400Regular.ttf',
  chineseBold: 'noto-sans-hk/600SemiBold/NotoSansHK_600SemiBold.ttf',
}).map(([fontName, fontPath]) => [fontName, readFileSync(resolve(`@expo-google-fonts/${fontPath}`))]);

const CHINESE_PATTERN = /\p{Script=Han}/u;

/** Returns drawing functions for `pdf`, a PDFDocument. A box is `{ x, y, width }`; `y` is a text baseline. */
export function createCanvas(pdf) {
  for (const font of FONTS) pdf.registerFont(...font);

  function drawText(text, { x, y, width }, { size = 9, color = 'text', isBold, align } = {}) {
    pdf
      .font(`${CHINESE_PATTERN.test(text) ? 'chinese' : 'latin'}${isBold ? 'Bold' : 'Regular'}`, size)
      .fillColor(COLORS[color])
      .text(text, x, y, { width, align, baseline: 'alphabetic' });
  }

  function fillRectangle({ x, y, width }, height, color) {
    pdf.rect(x, y, width, height).fill(COLORS[color]);
  }

  /** Draws a section's heading and returns the box of its content. */
  function drawHeading(title, box) {
    drawText(title, box, { size: 11, color: 'navy', isBold: true });
    fillRectangle({ ...box, y: box.y + 6 }, 1, 'goldFill');
    return { ...box, y: box.y + 22 };
  }

  return { pdf, drawText, fillRectangle, drawHeading };
}
