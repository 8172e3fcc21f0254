import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { NotoSansHK_400Regular } from '@expo-google-fonts/noto-sans-hk/400Regular';
import { NotoSansHK_600SemiBold } from '@expo-google-fonts/noto-sans-hk/600SemiBold';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { createContext } from 'react';

export const STARTUP_FONTS = {
  Poppins_400Regular,
  Poppins_500Medium,
  Poppins_600SemiBold,
  ...MaterialCommunityIcons.font,
};

export const CHINESE_FONTS = { NotoSansHK_400Regular, NotoSansHK_600SemiBold };

export const LATIN_FONT_FAMILIES = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
};

// Each Noto Sans HK weight is 7 MB, so medium shares the regular file.
export const CHINESE_FONT_FAMILIES = {
  regular: 'NotoSansHK_400Regular',
  medium: 'NotoSansHK_400Regular',
  semibold: 'NotoSansHK_600SemiBold',
};

/** True once CHINESE_FONTS have loaded. Until then the system's font draws Chinese text. */
export const ChineseFontContext = createContext(false);
