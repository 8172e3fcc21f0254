import { useWindowDimensions } from 'react-native';

import { useFontScale } from '../../hooks/useFontScale';
import { DIMENSIONS, SPACING, TEXT_VARIANTS } from '../../theme';
import { AppText } from '../AppText/AppText';

// Mean advance of Poppins SemiBold in a formatted amount, in ems.
const CHARACTER_WIDTH = 0.6;
const HORIZONTAL_INSETS = 4 * SPACING.lg;

/** A headline figure. It shrinks to fit a card's width, because an amount must never wrap or be cut. */
export function DisplayFigure({ children: text, ...textProps }) {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const availableWidth = Math.min(width, DIMENSIONS.contentMaxWidth) - HORIZONTAL_INSETS;
  const fittingSize = Math.floor(availableWidth / (text.length * CHARACTER_WIDTH * fontScale));
  return (
    <AppText
      variant="display"
      style={{ fontSize: Math.min(TEXT_VARIANTS.display.fontSize, fittingSize) }}
      {...textProps}
    >
      {text}
    </AppText>
  );
}
