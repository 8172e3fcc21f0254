import { StyleSheet } from 'react-native';

import { COLORS, DIMENSIONS, RADII } from '../../theme';

export const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  tile: {
    width: DIMENSIONS.buttonHeight,
    height: DIMENSIONS.buttonHeight,
    borderRadius: RADII.control,
    backgroundColor: COLORS.navyTint,
  },
  header: { borderRadius: RADII.pill, backgroundColor: COLORS.onNavySurface },
});
