import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginVertical: SPACING.xs },
  // The cards scroll to the edges of the screen, with room for their shadows.
  carousel: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  cards: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  card: { flexGrow: 1, gap: 0, padding: SPACING.md },
  name: { flexGrow: 1, marginBottom: SPACING.xs },
  price: { columnGap: SPACING.xs, rowGap: 0 },
});
