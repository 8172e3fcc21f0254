import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs / 2,
    borderRadius: RADII.control,
  },
});
