import { scaleUtc } from 'd3-scale';
import { useMemo } from 'react';

import { LineChart } from './LineChart';
import { useLocale } from '../../hooks/useLocale';

const DAY_MS = 86_400_000;
const X_TICK_COUNT = 4;

function getTickPattern(tickDate, tickDates) {
  if (!tickDates.every((date) => date.endsWith('-01')) || tickDates.length === 1) return 'dayMonth';
  return tickDate.endsWith('-01-01') ? 'year' : 'monthName';
}

/**
 * A LineChart of `items`, each with a calendar `date` and a decimal string under each series' key.
 * `renderReadout` receives the touched item unchanged.
 */
export function DateChart({ items, series, renderReadout, ...chartProps }) {
  const { formatDate } = useLocale();
  const points = useMemo(
    () =>
      items.map((item) => {
        const point = { x: Date.parse(item.date), item };
        for (const { key } of series) point[key] = Number(item[key]);
        return point;
      }),
    [items, series],
  );

  const tickDates = scaleUtc([points[0].x, points.at(-1).x], [0, 1])
    .ticks(X_TICK_COUNT)
    .filter((tick) => tick.getTime() % DAY_MS === 0)
    .map((tick) => tick.toISOString().slice(0, 10));
  const xTicks = tickDates.map((date) => ({
    x: Date.parse(date),
    label: formatDate(date, getTickPattern(date, tickDates)),
  }));

  return (
    <LineChart
      points={points}
      series={series}
      xTicks={xTicks}
      renderReadout={(point) => renderReadout(point.item)}
      {...chartProps}
    />
  );
}
