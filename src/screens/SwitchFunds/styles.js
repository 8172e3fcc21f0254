import { StyleSheet } from 'react-native';

import { MARKER_SIZE } from '../../components/LegendLabel/styles';
import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  paragraph: { gap: SPACING.xs },
  stepHeader: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  sum: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.xs },
  rowsCard: { gap: 0, paddingBottom: SPACING.xs },
  targetRow: { gap: SPACING.xs, paddingVertical: SPACING.md },
  comparisonCard: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  comparisonRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    marginRight: -SPACING.sm,
  },
  change: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginLeft: MARKER_SIZE + SPACING.sm,
  },
  reauthenticationCard: { paddingBottom: SPACING.sm },
});
