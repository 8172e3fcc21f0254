import { StyleSheet } from 'react-native';

import { COLORS, RADII } from '../../theme';

export const styles = StyleSheet.create({
  thumbnail: { width: 64, height: 48, borderRadius: RADII.control, backgroundColor: COLORS.tile },
});
