import { useWindowDimensions } from 'react-native';

/** iOS scales text by up to 3.6, at which a screen's header and footer would cover all of its content. */
export const MAX_FONT_SCALE = 2;

/** Returns the factor by which the system's text size enlarges the app's text. */
export function useFontScale() {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
