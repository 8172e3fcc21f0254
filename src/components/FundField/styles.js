import { StyleSheet } from 'react-native';

import { COLORS, CONTENT_COLUMN, RADII, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: SPACING.sm },
  picker: { flex: 1, backgroundColor: COLORS.card },
  header: { borderBottomLeftRadius: RADII.header, borderBottomRightRadius: RADII.header },
  headerContent: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.lg },
  titleBar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  column: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg },
  section: { paddingTop: SPACING.lg },
  option: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: COLORS.divider },
});
