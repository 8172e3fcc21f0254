import { View } from 'react-native';
import { Pie, PolarChart } from 'victory-native';

import { COLORS } from '../../theme';

const SLICE_GAP = { angularStrokeWidth: 2, angularStrokeColor: COLORS.card };

/** A donut of `segments`, `[{ label, value, color }]`. `summary` is its text alternative. */
export function DonutChart({ segments, summary, size = 112 }) {
  return (
    <View accessible role="img" aria-label={summary} style={{ width: size, height: size }}>
      <PolarChart data={segments} labelKey="label" valueKey="value" colorKey="color">
        <Pie.Chart innerRadius="64%" startAngle={-90}>
          {() => (
            <>
              <Pie.Slice />
              {segments.length > 1 && <Pie.SliceAngularInset angularInset={SLICE_GAP} />}
            </>
          )}
        </Pie.Chart>
      </PolarChart>
    </View>
  );
}
