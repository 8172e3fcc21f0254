import { StyleSheet } from 'react-native';

import { COLORS, RADII, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  summaryText: { flex: 1, gap: SPACING.xs },
  chevron: { marginLeft: -SPACING.sm, marginRight: -SPACING.xs },
  dateTile: {
    minWidth: 52,
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: COLORS.goldTint,
  },
  inactiveDateTile: { backgroundColor: COLORS.tile },
  monthFirst: { flexDirection: 'column-reverse' },
  iconLine: { flexDirection: 'row', gap: SPACING.xs },
  lineIcon: { marginTop: 1 },
  lineText: { flexShrink: 1 },
  buttons: { flexDirection: 'row', flexShrink: 1, gap: SPACING.sm },
  compactButtons: { flexGrow: 1 },
  button: { flexGrow: 1, flexShrink: 1, minWidth: 88 },
});
