import { ticks } from 'd3-array';
import { useMemo } from 'react';

import { ChartReadout, LineChart } from '../../components';
import { useLocale } from '../../hooks/useLocale';
import { COLORS } from '../../theme';
import { formatAmount, formatCompactNumber } from '../../utils/formatNumbers';

const X_TICK_COUNT = 5;
const SERIES = [
  { key: 'projected', color: COLORS.navy },
  { key: 'needed', color: COLORS.goldLine, isDashed: true },
];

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
      renderReadout={({ x: age, amounts }) => (
        <ChartReadout
          title={t('calculator.chart.age', { age })}
          series={SERIES}
          getLabel={(key) => t(`calculator.${key}`)}
          formatValue={(key) => formatAmount(amounts[key])}
        />
      )}
    />
  );
}
