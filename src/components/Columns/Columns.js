import { Children } from 'react';
import { View } from 'react-native';

import { styles } from './styles';
import { useFontScale } from '../../hooks/useFontScale';

/** Gives its children equal widths, and stacks them where one would be narrower than `minColumnWidth`. */
export function Columns({ minColumnWidth = 120, children }) {
  const fontScale = useFontScale();
  return (
    <View style={styles.columns}>
      {Children.map(
        children,
        (child) =>
          child && <View style={[styles.column, { flexBasis: minColumnWidth * fontScale }]}>{child}</View>,
      )}
    </View>
  );
}
