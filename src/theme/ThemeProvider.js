import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { configureFonts, MD3LightTheme, PaperProvider } from 'react-native-paper';

import { CHINESE_FONTS, ChineseFontContext, LATIN_FONT_FAMILIES } from './fonts';
import { COLORS } from './index';

const PAPER_THEME = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: LATIN_FONT_FAMILIES.regular, letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: COLORS.navy,
    background: COLORS.card,
    surface: COLORS.card,
    onSurface: COLORS.text,
    onSurfaceVariant: COLORS.secondary,
    outline: COLORS.outline,
    outlineVariant: COLORS.divider,
    error: COLORS.loss,
  },
};

const PAPER_SETTINGS = { icon: (props) => <MaterialCommunityIcons {...props} /> };

export function ThemeProvider({ children }) {
  const isChinese = useTranslation().i18n.language === 'zh-Hant';
  const [isChineseFontLoaded, setIsChineseFontLoaded] = useState(false);

  useEffect(() => {
    if (!isChinese) return;
    loadAsync(CHINESE_FONTS).then(
      () => setIsChineseFontLoaded(true),
      () => setIsChineseFontLoaded(false),
    );
  }, [isChinese]);

  return (
    <ChineseFontContext value={isChineseFontLoaded}>
      <PaperProvider theme={PAPER_THEME} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </ChineseFontContext>
  );
}
