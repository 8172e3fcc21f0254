import { StyleSheet } from 'react-native';

import { COLORS, RADII, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The chips scroll to the edges of the screen.
  carousel: { marginHorizontal: -SPACING.lg },
  carouselContent: { paddingHorizontal: SPACING.lg },
  sourceHeading: { flexDirection: 'row', gap: SPACING.sm },
  source: {
    gap: SPACING.xs,
    marginBottom: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: COLORS.tile,
  },
});
