import { StyleSheet } from 'react-native';

import { COLORS, RADII, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  iconButton: { alignItems: 'center', justifyContent: 'center' },
  newMarker: {
    position: 'absolute',
    top: -SPACING.xs / 2,
    right: -SPACING.xs / 2,
    width: SPACING.sm,
    height: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.warning,
  },
  textButton: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  text: { flexShrink: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
