import { useWindowDimensions, View } from 'react-native';

import { styles } from './styles';
import { TEXT_VARIANTS } from '../../theme';
import { AppText } from '../AppText/AppText';

const X_LABEL_WIDTH = 52;
const MAX_FONT_SCALE = 1.3;

function AxisLabel(props) {
  return <AppText variant="caption" color="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}

function useLabelSize() {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return { width: X_LABEL_WIDTH * fontScale, height: TEXT_VARIANTS.caption.lineHeight * fontScale };
}

export function YAxisLabels({ scales: { yScale, yTicks }, formatTick }) {
  const { height } = useLabelSize();
  // The labels stay in the layout flow, so that the widest one sets the width of the axis.
  return (
    <View>
      {yTicks.map((tick) => (
        <AxisLabel
          key={tick}
          align="right"
          style={{ height, marginBottom: -height, top: yScale(tick) - height / 2 }}
        >
          {formatTick(tick)}
        </AxisLabel>
      ))}
    </View>
  );
}

/** Shows every nth tick, with n chosen so that the labels do not overlap. */
export function XAxisLabels({ scales: { xScale }, ticks, plotWidth }) {
  const { width, height } = useLabelSize();
  const fittingTicks = plotWidth > 0 ? ticks.filter((tick) => xScale(tick.x) >= width / 3) : [];
  const tickSpacing = fittingTicks.length > 1 ? xScale(fittingTicks[1].x) - xScale(fittingTicks[0].x) : width;
  const step = Math.ceil(width / tickSpacing);
  return (
    <View style={{ height }}>
      {fittingTicks
        .filter((_tick, index) => index % step === 0)
        .map(({ x, label }) => (
          <AxisLabel key={x} align="center" style={[styles.xLabel, { width, left: xScale(x) - width / 2 }]}>
            {label}
          </AxisLabel>
        ))}
    </View>
  );
}
