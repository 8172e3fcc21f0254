import { StyleSheet } from 'react-native';

import { COLORS, RADII, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.control, backgroundColor: COLORS.tile },
  target: { flexGrow: 1, flexShrink: 1, padding: SPACING.xs / 2 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.control - SPACING.xs / 2,
  },
  selectedSegment: { backgroundColor: COLORS.navy },
});
