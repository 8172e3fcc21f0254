import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '../../theme';

export const MARKER_SIZE = 10;

export const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexShrink: 1, gap: SPACING.sm },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: RADII.pill },
  label: { flexShrink: 1 },
});
