import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xl },
  summary: { alignItems: 'center', gap: SPACING.sm },
});
