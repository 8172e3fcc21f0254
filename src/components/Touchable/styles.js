import { StyleSheet } from 'react-native';

import { DIMENSIONS } from '../../theme';

export const styles = StyleSheet.create({
  target: { minWidth: DIMENSIONS.touchTarget, minHeight: DIMENSIONS.touchTarget },
  pressed: { opacity: 0.6 },
});
