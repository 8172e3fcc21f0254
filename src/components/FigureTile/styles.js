import { StyleSheet } from 'react-native';

import { COLORS, RADII, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: SPACING.md, borderRadius: RADII.control, backgroundColor: COLORS.tile },
});
