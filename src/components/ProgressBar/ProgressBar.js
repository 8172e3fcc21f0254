import { View } from 'react-native';

import { styles } from './styles';

/** `percent` is from 0 to 100. */
export function ProgressBar({ label, percent }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}
