import { View } from 'react-native';

import { styles } from './styles';

export function Cursor({ point, series, scales: { xScale, yScale } }) {
  const left = xScale(point.x);
  return (
    <View style={styles.overlay}>
      <View style={[styles.cursorLine, { left }]} />
      {series.map(({ key, color }) => (
        <View
          key={key}
          style={[styles.cursorMarker, { left, top: yScale(point[key]), backgroundColor: color }]}
        />
      ))}
    </View>
  );
}
