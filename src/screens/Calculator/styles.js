import { StyleSheet } from 'react-native';

import { COLORS, RADII, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  readout: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: COLORS.tile,
  },
  scenariosCard: { gap: 0, paddingBottom: SPACING.xs },
  scenarioRow: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
});
