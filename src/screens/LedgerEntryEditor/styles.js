import { StyleSheet } from 'react-native';

import { DIMENSIONS } from '../../theme';

export const styles = StyleSheet.create({
  note: { minHeight: 2 * DIMENSIONS.buttonHeight },
});
