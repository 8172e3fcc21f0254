import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  target: { flexDirection: 'row', gap: SPACING.sm },
  fundName: { flex: 1 },
});
