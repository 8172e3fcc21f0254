import { StyleSheet } from 'react-native';

import { COLORS, RADII, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolLink: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: COLORS.onNavySurface,
  },
  summaryCard: { gap: SPACING.sm },
  monthSelector: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -SPACING.md,
    marginTop: -SPACING.sm,
  },
  entryRow: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  entryTitle: { rowGap: 0 },
});
