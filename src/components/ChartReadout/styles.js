import { StyleSheet } from 'react-native';

import { COLORS, RADII, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  readout: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: COLORS.tile,
  },
  // A value moves to its own line where its label would be narrower than `flexBasis`.
  label: { flexGrow: 1, flexBasis: 100 },
});
