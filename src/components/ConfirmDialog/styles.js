import { StyleSheet } from 'react-native';

import { COLORS, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  overlay: { flex: 1 },
  backdrop: { flex: 1, backgroundColor: COLORS.backdrop },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  dialog: { width: '100%', maxWidth: 400 },
});
