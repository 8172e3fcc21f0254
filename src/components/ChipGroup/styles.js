import { StyleSheet } from 'react-native';

import { COLORS, RADII, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  target: { maxWidth: '100%', justifyContent: 'center', paddingVertical: SPACING.xs },
  chip: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADII.pill },
  cardSelected: { backgroundColor: COLORS.navy },
  cardUnselected: { backgroundColor: COLORS.navyTint },
  headerSelected: { backgroundColor: COLORS.gold },
  headerUnselected: { backgroundColor: COLORS.onNavySurface },
});
