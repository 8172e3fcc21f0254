import { StyleSheet } from 'react-native';

import { COLORS, RADII, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  track: {
    height: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.navyTint,
  },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: COLORS.goldFill },
});
