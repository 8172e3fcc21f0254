import { StyleSheet } from 'react-native';

import { COLORS, DIMENSIONS, RADII, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  code: {
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: COLORS.goldFill,
    backgroundColor: COLORS.goldTint,
  },
  // Aligned with the text of the ListRow above.
  mapButton: { marginLeft: DIMENSIONS.touchTarget + SPACING.md, marginTop: -SPACING.md },
  seats: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
