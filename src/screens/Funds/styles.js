import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  filterSummary: { marginVertical: -SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  fund: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  name: { flex: 1 },
  price: { alignItems: 'flex-end' },
});
