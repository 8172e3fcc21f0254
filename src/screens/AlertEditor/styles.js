import { StyleSheet } from 'react-native';

import { COLORS, RADII, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  conditions: { paddingHorizontal: SPACING.md, borderRadius: RADII.control, backgroundColor: COLORS.tile },
});
