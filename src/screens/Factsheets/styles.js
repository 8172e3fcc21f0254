import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  document: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  icon: { width: SPACING.xxl, alignItems: 'center', marginLeft: -SPACING.xs },
  text: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  name: { flexShrink: 1 },
  badges: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', gap: SPACING.xs },
  notice: { marginBottom: SPACING.md },
});
