import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
  // The action's touch target is taller than the heading and must not add to its height.
  action: { marginVertical: -SPACING.md },
});
