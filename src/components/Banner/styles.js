import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.control,
  },
  text: { flex: 1 },
  action: { maxWidth: '35%', justifyContent: 'center', marginVertical: -SPACING.md },
});
