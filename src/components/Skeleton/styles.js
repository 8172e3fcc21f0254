import { StyleSheet } from 'react-native';

import { COLORS, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  lines: { gap: SPACING.md },
  line: { height: 20, borderRadius: SPACING.sm, backgroundColor: COLORS.navyTint },
  lineOnNavy: { backgroundColor: COLORS.onNavySurface },
});
