import { StyleSheet } from 'react-native';

import { COLORS, CONTENT_COLUMN, DIMENSIONS, RADII, SPACING } from '../../theme';

const OVERSCROLL_HEIGHT = 600;

const column = { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg };
const lowerCorners = { borderBottomLeftRadius: RADII.header, borderBottomRightRadius: RADII.header };

export const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: COLORS.page },
  header: { ...lowerCorners, zIndex: 1 },
  headerColumn: { ...column, gap: SPACING.sm, paddingVertical: SPACING.md },
  titleBar: {
    minHeight: DIMENSIONS.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  title: { flex: 1, minWidth: 0 },
  actions: { minWidth: DIMENSIONS.touchTarget, flexDirection: 'row', gap: SPACING.sm },
  // The body starts behind the header's rounded corners.
  body: { flex: 1, marginTop: -RADII.header },
  overscroll: { position: 'absolute', top: -OVERSCROLL_HEIGHT, width: '100%', height: OVERSCROLL_HEIGHT },
  refreshControlOnNavy: { zIndex: 1 },
  summary: { ...lowerCorners, paddingTop: RADII.header },
  summaryColumn: { ...column, gap: SPACING.sm, paddingBottom: SPACING.lg },
  content: { ...column, gap: SPACING.md, paddingTop: SPACING.md, paddingBottom: SPACING.xl },
  belowHeader: { paddingTop: RADII.header + SPACING.md },
  listColumn: column,
  listHeader: { gap: SPACING.md, marginBottom: SPACING.md },
  sectionHeading: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  firstSectionHeading: { paddingTop: 0 },
  sectionRow: { paddingHorizontal: SPACING.lg, backgroundColor: COLORS.card },
  firstSectionRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastSectionRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  // Adds no height, so a row measures the same in any position.
  sectionDivider: { marginBottom: -StyleSheet.hairlineWidth },
  itemCard: { paddingBottom: SPACING.md },
  footer: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: COLORS.divider,
    backgroundColor: COLORS.card,
  },
  footerColumn: { ...column, gap: SPACING.sm, paddingVertical: SPACING.md },
});
