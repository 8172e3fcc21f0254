import { StyleSheet } from 'react-native';

import { COLORS, CONTENT_COLUMN, RADII, SPACING } from '../../theme';

export const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADII.header,
    borderTopRightRadius: RADII.header,
    backgroundColor: COLORS.card,
  },
  handle: {
    width: 40,
    height: SPACING.xs,
    alignSelf: 'center',
    marginVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.divider,
  },
  content: { ...CONTENT_COLUMN, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  hiddenContent: { opacity: 0 },
});
