import { StyleSheet } from 'react-native';

import { PLOT_HEIGHT } from './chartGeometry';
import { COLORS, RADII, SPACING } from '../../theme';

const MARKER_SIZE = 12;

export const styles = StyleSheet.create({
  chart: { gap: SPACING.sm },
  plotRow: { flexDirection: 'row', gap: SPACING.sm },
  plot: { flex: 1, height: PLOT_HEIGHT },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  gridLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: COLORS.divider },
  xLabel: { position: 'absolute' },
  cursorLine: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: COLORS.outline },
  cursorMarker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: COLORS.card,
    borderRadius: RADII.pill,
  },
});
