import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: SPACING.md },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  detailText: { flex: 1 },
});
