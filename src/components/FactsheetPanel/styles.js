import { StyleSheet } from 'react-native';

import { COLORS, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // The buttons' touch targets are taller than their text.
  links: { marginVertical: -SPACING.sm, rowGap: 0 },
  editionList: { marginBottom: -SPACING.sm },
  editionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: COLORS.divider,
  },
  edition: { flex: 1, paddingVertical: SPACING.sm },
});
