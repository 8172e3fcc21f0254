import { StyleSheet } from 'react-native';

import { COLORS, CONTENT_COLUMN, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.lg,
    backgroundColor: COLORS.navyDark,
  },
  column: CONTENT_COLUMN,
});
