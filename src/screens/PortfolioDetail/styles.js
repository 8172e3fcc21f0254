import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  valuationCard: { gap: SPACING.sm },
  holding: { gap: SPACING.xs / 2, paddingVertical: SPACING.md },
  purchase: { rowGap: 0 },
  holdingTitle: { flexDirection: 'row', gap: SPACING.sm, marginRight: -SPACING.xs },
});
