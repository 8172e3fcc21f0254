import { View } from 'react-native';

import { styles } from './styles';

/** Lays out its children from edge to edge, and wraps them where they do not fit. */
export function Row({ style, ...viewProps }) {
  return <View style={[styles.row, style]} {...viewProps} />;
}
