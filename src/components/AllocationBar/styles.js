import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  bar: {
    height: SPACING.md,
    flexDirection: 'row',
    gap: SPACING.xs / 2,
    overflow: 'hidden',
    borderRadius: RADII.pill,
  },
});
