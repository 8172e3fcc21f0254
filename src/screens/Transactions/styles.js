import { StyleSheet } from 'react-native';

import { COLORS, RADII, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', gap: SPACING.xs, paddingVertical: SPACING.md },
  source: {
    gap: SPACING.xs,
    marginBottom: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: COLORS.tile,
  },
});
