import { View } from 'react-native';

import { styles } from './styles';
import { AppText } from '../AppText/AppText';

/** A label with a right-aligned `value`, which is text or an element. */
export function FigureRow({ label, value }) {
  return (
    <View accessible role="group" style={styles.row}>
      <AppText color="secondary" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="strong" align="right" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}
