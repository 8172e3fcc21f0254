import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  download: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  progress: { flex: 1, gap: SPACING.xs },
});
