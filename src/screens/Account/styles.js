import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  paragraph: { gap: SPACING.xs },
  figureRows: { gap: SPACING.sm },
  cornerButton: { marginRight: -SPACING.md },
  rate: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  // The height of the loaded chart, so that the figures below it do not move.
  chartSkeleton: { height: 256, justifyContent: 'center' },
  footnote: { paddingVertical: SPACING.md },
  holdingsSummary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  vestedBalance: { flexGrow: 1 },
  holding: { gap: SPACING.xs / 2, paddingTop: SPACING.md },
  splitRow: { flexDirection: 'row', gap: SPACING.sm },
  accountDirection: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  strategyBanner: { marginBottom: SPACING.xs },
});
