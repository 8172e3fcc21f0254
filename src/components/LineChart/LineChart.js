import { bisector } from 'd3-array';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { XAxisLabels, YAxisLabels } from './AxisLabels';
import { createScales } from './chartGeometry';
import { Cursor } from './Cursor';
import { Plot } from './Plot';
import { styles } from './styles';

// A drag must be this horizontal before it takes the touch from the scroll view.
const DRAG_THRESHOLD = 6;

const findNearestIndex = bisector((point) => point.x).center;

/**
 * A line chart with a touch readout.
 *
 * @param {object[]} props.points Memoised and ascending in `x`, with a number under each series' `key`.
 * @param {{ key: string, color: string, isDashed?: boolean }[]} props.series A constant; the first one is filled.
 * @param {{ x: number, label: string }[]} props.xTicks
 * @param {Function} props.formatYTick Returns the label of a value, or null to hide it.
 * @param {string} props.summary The text alternative.
 * @param {Function} props.renderReadout Renders the touched point, initially the last one.
 */
export function LineChart({ points, series, xTicks, formatYTick, summary, renderReadout }) {
  const [plotWidth, setPlotWidth] = useState(0);
  const [selection, setSelection] = useState(null);
  const scales = useMemo(() => createScales(points, series, plotWidth), [points, series, plotWidth]);
  const selectedPoint = selection?.points === points ? points[selection.index] : null;

  const gesture = useMemo(() => {
    const selectPoint = ({ x }) =>
      setSelection({ points, index: findNearestIndex(points, scales.xScale.invert(x)) });
    return Gesture.Race(
      Gesture.Pan().runOnJS(true).activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD]).onUpdate(selectPoint),
      Gesture.Tap().runOnJS(true).onEnd(selectPoint),
    );
  }, [points, scales]);

  return (
    <View style={styles.chart}>
      <View accessible role="img" aria-label={summary}>
        <View style={styles.plotRow}>
          <GestureDetector gesture={gesture} touchAction="pan-y">
            <View
              collapsable={false}
              style={styles.plot}
              onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
            >
              {plotWidth > 0 && <Plot points={points} series={series} scales={scales} />}
              {selectedPoint && <Cursor point={selectedPoint} series={series} scales={scales} />}
            </View>
          </GestureDetector>
          <YAxisLabels scales={scales} formatTick={formatYTick} />
        </View>
        <XAxisLabels scales={scales} ticks={xTicks} plotWidth={plotWidth} />
      </View>
      <View aria-live="polite" testID="chartReadout">
        {renderReadout(selectedPoint ?? points.at(-1))}
      </View>
    </View>
  );
}
