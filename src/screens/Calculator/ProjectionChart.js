import { ticks } from 'd3-array';
import { useMemo } from 'react';
import { View } from 'react-native';

import { styles } from './styles';
import { AppText, LegendLabel, LineChart, Row } from '../../components';
import { useLocale } from '../../hooks/useLocale';
import { COLORS } from '../../theme';
import { formatAmount, formatCompactNumber } from '../../utils/formatNumbers';

const X_TICK_COUNT = 5;
const SERIES = [
  { key: 'projected', color: COLORS.navy },
  { key: 'needed', color: COLORS.goldLine, isDashed: true },
];

function Readout({ point: { x: age, amounts } }) {
  const { t } = useLocale();
  return (
    <View style={styles.readout}>
      <AppText variant="caption" color="secondary">
        {t('calculator.chart.age', { age })}
      </AppText>
      {SERIES.map(({ key, color }) => (
        <Row key={key}>
          <LegendLabel variant="caption" color={color} label={t(`calculator.${key}`)} />
          <AppText variant="caption" weight="semibold">
            {formatAmount(amounts[key])}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

export function ProjectionChart({ projection: { yearlySavings, needed, projected } }) {
  const { t, language } = useLocale();
  const points = useMemo(
    () =>
      yearlySavings.map(({ age, savings }) => ({
        x: age,
        projected: Number(savings),
        needed: Number(needed),
        amounts: { projected: savings, needed },
      })),
    [yearlySavings, needed],
  );
  const [startAge, endAge] = [points[0].x, points.at(-1).x];
  return (
    <LineChart
      points={points}
      series={SERIES}
      xTicks={ticks(startAge, endAge, X_TICK_COUNT)
        .filter(Number.isInteger)
        .map((age) => ({ x: age, label: String(age) }))}
      formatYTick={(value) => formatCompactNumber(value, language)}
      summary={t('calculator.chart.summary', {
        startAge,
        endAge,
        startSavings: formatAmount(yearlySavings[0].savings),
        projected: formatAmount(projected),
        needed: formatAmount(needed),
      })}
      renderReadout={(point) => <Readout point={point} />}
    />
  );
}
