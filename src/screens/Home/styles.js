import { StyleSheet } from 'react-native';

import { COLORS, RADII, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  summaryCard: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: COLORS.onNavySurface,
  },
  promptCard: { gap: SPACING.md, paddingVertical: SPACING.lg },
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    rowGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  shortcut: { flexGrow: 1, minWidth: '24%', alignItems: 'center', gap: SPACING.xs },
});
