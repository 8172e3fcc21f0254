import { StyleSheet } from 'react-native';

import { COLORS, DIMENSIONS, RADII, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  button: {
    minHeight: DIMENSIONS.buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  primary: { backgroundColor: COLORS.navy },
  secondary: { backgroundColor: COLORS.card, borderColor: COLORS.navy },
  gold: { backgroundColor: COLORS.gold },
  danger: { backgroundColor: COLORS.card, borderColor: COLORS.loss },
  disabled: { backgroundColor: COLORS.divider },
  label: { flexShrink: 1 },
});
