import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  paragraph: { gap: SPACING.xs },
  stepHeader: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  sum: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.xs },
  targetRow: { gap: SPACING.xs, paddingVertical: SPACING.md },
  change: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  reauthenticationCard: { paddingBottom: SPACING.sm },
});
