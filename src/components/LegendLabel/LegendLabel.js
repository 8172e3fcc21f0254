import { View } from 'react-native';

import { MARKER_SIZE, styles } from './styles';
import { TEXT_VARIANTS } from '../../theme';
import { AppText } from '../AppText/AppText';

/** The name of a chart series after a marker in its `color`, a CSS colour. */
export function LegendLabel({ label, color, variant = 'body', style }) {
  const marginTop = (TEXT_VARIANTS[variant].lineHeight - MARKER_SIZE) / 2;
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.marker, { marginTop, backgroundColor: color }]} />
      <AppText variant={variant} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}
