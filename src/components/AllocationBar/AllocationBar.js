import { View } from 'react-native';

import { styles } from './styles';

/** A stacked bar of `segments`, `[{ label, value, color }]`. It is decorative: list the same figures beside it. */
export function AllocationBar({ segments }) {
  return (
    <View aria-hidden style={styles.bar}>
      {segments.map(
        ({ value, color }, index) =>
          value > 0 && <View key={index} style={{ flex: value, backgroundColor: color }} />,
      )}
    </View>
  );
}
