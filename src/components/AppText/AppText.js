import { Children, useContext } from 'react';
import { Text } from 'react-native';

import { MAX_FONT_SCALE } from '../../hooks/useFontScale';
import { COLORS, TEXT_VARIANTS } from '../../theme';
import { CHINESE_FONT_FAMILIES, ChineseFontContext, LATIN_FONT_FAMILIES } from '../../theme/fonts';

const CHINESE_PATTERN = /[\u3400-\u9fff]/;

const containsChinese = (children) =>
  Children.toArray(children).some((child) => typeof child === 'string' && CHINESE_PATTERN.test(child));

/** All text of the app. `variant` is a key of TEXT_VARIANTS and `color` a key of COLORS. */
export function AppText({ variant = 'body', color = 'text', weight, align, style, children, ...textProps }) {
  const { weight: variantWeight, ...metrics } = TEXT_VARIANTS[variant];
  const isChineseFontLoaded = useContext(ChineseFontContext);
  const fontFamilies =
    isChineseFontLoaded && containsChinese(children) ? CHINESE_FONT_FAMILIES : LATIN_FONT_FAMILIES;
  const fontFamily = fontFamilies[weight ?? variantWeight];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[metrics, { color: COLORS[color], fontFamily, textAlign: align }, style]}
      {...textProps}
    >
      {children}
    </Text>
  );
}
