import { StyleSheet } from 'react-native';

import { CONTENT_COLUMN, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { ...CONTENT_COLUMN, maxWidth: 440, flexGrow: 1, gap: SPACING.xl, padding: SPACING.lg },
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  features: { maxWidth: '100%', gap: SPACING.md, marginTop: SPACING.xxl },
  feature: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  featureText: { flexShrink: 1 },
});
