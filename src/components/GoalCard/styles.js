import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';

export const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  name: { maxWidth: '100%' },
  editButton: { alignSelf: 'flex-start', marginTop: -SPACING.xs, marginBottom: -SPACING.md },
});
