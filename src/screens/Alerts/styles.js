import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  conditionRow: { paddingVertical: 0 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  actions: { paddingVertical: SPACING.xs },
});
