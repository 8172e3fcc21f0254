import { StyleSheet } from 'react-native';

import { COLORS, CONTENT_COLUMN, RADII, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: COLORS.card },
  bannerColumn: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg, zIndex: 1 },
  // The banner clears the header's rounded corners, and overlaps the article's own padding for them.
  banner: { marginTop: RADII.header + SPACING.md, marginBottom: -RADII.header },
});
