import { StyleSheet } from 'react-native';

import { DIMENSIONS, RADII } from '../../theme';

export const styles = StyleSheet.create({
  tile: {
    width: DIMENSIONS.touchTarget,
    height: DIMENSIONS.touchTarget,
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
