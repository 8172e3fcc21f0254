import { View } from 'react-native';

import { styles } from './styles';
import { AppText } from '../AppText/AppText';

export function FigureTile({ label, value, note }) {
  return (
    <View accessible role="group" style={styles.tile}>
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
      <AppText variant="strong">{value}</AppText>
      {note && (
        <AppText variant="caption" color="secondary">
          {note}
        </AppText>
      )}
    </View>
  );
}
