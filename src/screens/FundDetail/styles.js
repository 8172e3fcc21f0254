import { StyleSheet } from 'react-native';

import { COLORS, RADII, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  rows: { gap: SPACING.sm },
  // The height of the loaded chart, so that the range buttons do not move while a range loads.
  chart: { minHeight: 207, justifyContent: 'center' },
  riskScale: { gap: SPACING.xs },
  riskSteps: { flexDirection: 'row', gap: SPACING.xs / 2, overflow: 'hidden', borderRadius: RADII.pill },
  riskStep: { flex: 1, paddingVertical: SPACING.xs, backgroundColor: COLORS.tile },
  selectedRiskStep: { backgroundColor: COLORS.goldFill },
  years: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: COLORS.divider,
  },
  yearRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  yearBar: { minWidth: SPACING.xs / 2, height: SPACING.sm, borderRadius: SPACING.xs / 2 },
  // It overhangs its bar to meet the line of the next row.
  zeroLine: {
    position: 'absolute',
    top: -SPACING.md,
    bottom: -SPACING.md,
    width: 1,
    backgroundColor: COLORS.divider,
  },
  expandButton: { marginVertical: -SPACING.sm },
  allocation: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
  legend: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
  assetRow: { flexDirection: 'row', gap: SPACING.sm },
  rank: { minWidth: SPACING.lg },
});
