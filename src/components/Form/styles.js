import { StyleSheet } from 'react-native';

import { COLORS, DIMENSIONS, RADII, SPACING, TEXT_VARIANTS } from '../../theme';
import { LATIN_FONT_FAMILIES } from '../../theme/fonts';

export const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  control: {
    minHeight: DIMENSIONS.buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: COLORS.outline,
    borderRadius: RADII.control,
    backgroundColor: COLORS.card,
  },
  focusedControl: { borderColor: COLORS.navy, boxShadow: `0 0 0 1px ${COLORS.navy}` },
  invalidControl: { borderColor: COLORS.loss, boxShadow: `0 0 0 1px ${COLORS.loss}` },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: SPACING.sm,
    color: COLORS.text,
    fontFamily: LATIN_FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.heading.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  dateText: { flex: 1 },
});
