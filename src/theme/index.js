export const COLORS = {
  navy: '#1C467C',
  navyDark: '#0D2847',
  navyTint: '#E8EEF7',
  gold: '#F2CF5B',
  goldFill: '#D4AF37',
  goldLine: '#A67C00',
  goldTint: '#FFF6D9',
  page: '#F5F7FA',
  card: '#FFFFFF',
  tile: '#F0F4F9',
  divider: '#E5E7EB',
  outline: '#858C96',
  text: '#1A1D23',
  secondary: '#5F6368',
  onNavy: '#FFFFFF',
  onNavySecondary: '#D5DFEE',
  onNavySurface: 'rgba(255, 255, 255, 0.13)',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  gain: '#047857',
  gainTint: '#DCF7E9',
  loss: '#B91C1C',
  lossTint: '#FDE8E8',
  warning: '#B45309',
};

/** Foreground and background tokens of badges, banners and icon tiles. */
export const TONES = {
  info: { color: 'navy', background: 'navyTint', icon: 'information-outline' },
  success: { color: 'gain', background: 'gainTint', icon: 'check-circle-outline' },
  warning: { color: 'warning', background: 'goldTint', icon: 'alert-outline' },
  error: { color: 'loss', background: 'lossTint', icon: 'alert-circle-outline' },
  neutral: { color: 'secondary', background: 'divider', icon: 'information-outline' },
};

// prettier-ignore
const SERIES_COLORS = [
  COLORS.navy, COLORS.goldFill, '#2A9D8F', '#C8553D', '#7B61A8', '#5B9BD5',
  '#7A8F3C', '#C2618F', '#8C6239', '#64748B', '#E8913A', '#155E63',
];

export function getSeriesColor(seriesIndex) {
  return SERIES_COLORS[seriesIndex % SERIES_COLORS.length];
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { control: 12, card: 16, header: 24, pill: 999 };

export const DIMENSIONS = { touchTarget: 44, buttonHeight: 48, contentMaxWidth: 640 };

export const TEXT_VARIANTS = {
  caption: { fontSize: 12, lineHeight: 18, weight: 'regular' },
  body: { fontSize: 14, lineHeight: 21, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 21, weight: 'medium' },
  strong: { fontSize: 14, lineHeight: 21, weight: 'semibold' },
  heading: { fontSize: 16, lineHeight: 24, weight: 'semibold' },
  title: { fontSize: 18, lineHeight: 26, weight: 'semibold' },
  display: { fontSize: 30, lineHeight: 40, weight: 'semibold' },
};

export const CARD_SHADOW = '0 1px 4px rgba(13, 40, 71, 0.1)';

/** Horizontal, so that the fixed header and the summary that scrolls beneath it join without a seam. */
export const HEADER_GRADIENT = {
  colors: [COLORS.navyDark, COLORS.navy],
  start: { x: 0, y: 0 },
  end: { x: 1, y: 0 },
};

/** Centres content in a column on wide windows. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: DIMENSIONS.contentMaxWidth, alignSelf: 'center' };
