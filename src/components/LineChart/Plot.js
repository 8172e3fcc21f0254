import { DashPathEffect } from '@shopify/react-native-skia';
import { memo } from 'react';
import { View } from 'react-native';
import { Area, CartesianChart, Line } from 'victory-native';

import { downsamplePoints, PLOT_PADDING } from './chartGeometry';
import { styles } from './styles';

const DASH_INTERVALS = [5, 4];
const FILL_OPACITY = 0.09;
const HIDDEN_Y_AXIS = [{ lineWidth: 0 }];

export const Plot = memo(function Plot({ points, series, scales: { xScale, yScale, yTicks } }) {
  const [filledSeries] = series;
  return (
    <View style={styles.overlay}>
      {yTicks.map((tick) => (
        <View key={tick} style={[styles.gridLine, { top: yScale(tick) }]} />
      ))}
      <CartesianChart
        data={downsamplePoints(points, filledSeries.key)}
        xKey="x"
        yKeys={series.map(({ key }) => key)}
        domain={{ x: xScale.domain(), y: yScale.domain() }}
        padding={PLOT_PADDING}
        yAxis={HIDDEN_Y_AXIS}
      >
        {({ points: plotPoints, chartBounds }) => (
          <>
            <Area
              points={plotPoints[filledSeries.key]}
              y0={chartBounds.bottom}
              color={filledSeries.color}
              opacity={FILL_OPACITY}
            />
            {series.map(({ key, color, isDashed }) => (
              <Line key={key} points={plotPoints[key]} color={color} strokeWidth={2} strokeJoin="round">
                {isDashed && <DashPathEffect intervals={DASH_INTERVALS} />}
              </Line>
            ))}
          </>
        )}
      </CartesianChart>
    </View>
  );
});
