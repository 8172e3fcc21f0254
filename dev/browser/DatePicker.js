import { COLORS, DIMENSIONS, RADII, SPACING } from '../../src/theme';
import { LATIN_FONT_FAMILIES } from '../../src/theme/fonts';

const INPUT_STYLE = {
  height: DIMENSIONS.buttonHeight,
  paddingInline: SPACING.md,
  border: 0,
  borderRadius: RADII.control,
  background: COLORS.tile,
  font: `16px ${LATIN_FONT_FAMILIES.regular}`,
};

export function DatePicker({ label, value, minDate, maxDate, onChange }) {
  return (
    <input
      type="date"
      required
      autoFocus
      aria-label={label}
      defaultValue={value}
      min={minDate}
      max={maxDate ?? '9999-12-31'}
      style={INPUT_STYLE}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
    />
  );
}
