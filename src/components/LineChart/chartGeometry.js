import { extent, greatest, least, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';

export const PLOT_HEIGHT = 160;
export const PLOT_PADDING = { top: 10, bottom: 10, left: 4, right: 4 };

const Y_TICK_COUNT = 3;
const BUCKET_COUNT = 200;

/** Returns the scales from data to plot coordinates, and the values of the horizontal grid lines. */
export function createScales(points, series, plotWidth) {
  const [minValue, maxValue] = extent(series.flatMap(({ key }) => extent(points, (point) => point[key])));
  const margin = minValue === maxValue ? Math.abs(minValue) / 100 || 1 : 0;
  const yScale = scaleLinear(
    [minValue - margin, maxValue + margin],
    [PLOT_HEIGHT - PLOT_PADDING.bottom, PLOT_PADDING.top],
  ).nice(Y_TICK_COUNT);
  const xScale = scaleLinear(
    [points[0].x, points.at(-1).x],
    [PLOT_PADDING.left, plotWidth - PLOT_PADDING.right],
  );
  return { xScale, yScale, yTicks: yScale.ticks(Y_TICK_COUNT) };
}

/** Reduces `points` to about the plot's pixel width. It keeps both ends, and each bucket's extremes of `key`. */
export function downsamplePoints(points, key) {
  const bucketSize = Math.ceil(points.length / BUCKET_COUNT);
  const getValue = (point) => point[key];
  const extremes = range(0, points.length, bucketSize).flatMap((startIndex) => {
    const bucket = points.slice(startIndex, startIndex + bucketSize);
    return [least(bucket, getValue), greatest(bucket, getValue)];
  });
  return [...new Set([points[0], ...extremes, points.at(-1)])].sort((left, right) => left.x - right.x);
}
