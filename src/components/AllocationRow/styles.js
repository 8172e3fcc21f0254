import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';
import { MARKER_SIZE } from '../LegendLabel/styles';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.xs, marginRight: -SPACING.md },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
  details: { marginLeft: MARKER_SIZE + SPACING.sm },
});
