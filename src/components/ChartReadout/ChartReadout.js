import { View } from 'react-native';

import { styles } from './styles';
import { AppText } from '../AppText/AppText';
import { LegendLabel } from '../LegendLabel/LegendLabel';
import { Row } from '../Row/Row';

/** The legend of a chart's `series` with their values at one point. Both functions receive a series' `key`. */
export function ChartReadout({ title, series, getLabel, formatValue }) {
  return (
    <View style={styles.readout}>
      <AppText variant="caption" color="secondary">
        {title}
      </AppText>
      {series.map(({ key, color }) => (
        <Row key={key}>
          <LegendLabel variant="caption" color={color} label={getLabel(key)} style={styles.label} />
          <AppText variant="caption" weight="semibold">
            {formatValue(key)}
          </AppText>
        </Row>
      ))}
    </View>
  );
}
