import { StyleSheet } from 'react-native';

import { CARD_SHADOW, COLORS, RADII, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: COLORS.card,
    boxShadow: CARD_SHADOW,
  },
  listCard: { gap: 0, paddingBottom: SPACING.xs },
  untitledListCard: { paddingTop: SPACING.xs },
});
