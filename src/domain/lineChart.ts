export type Point = {x: number; y: number};

export type Sample = {time: number; value: number};

/** `inset` keeps the stroke and the marker inside the drawing area. */
export type ChartFrame = {width: number; height: number; inset: number};

type Range = {min: number; max: number};

export function getRange(values: readonly number[]): Range {
  return {min: Math.min(...values), max: Math.max(...values)};
}

/** Maps `value` to 0..1, or to `emptyRangeRatio` when `min` equals `max`. */
function normalizeValue(
  value: number,
  {min, max}: Range,
  emptyRangeRatio: number,
): number {
  return min === max ? emptyRangeRatio : (value - min) / (max - min);
}

/** Flat data lies at half height, and a single sample lies at the end of the time axis. */
export function projectSamples(
  samples: readonly Sample[],
  {width, height, inset}: ChartFrame,
): Point[] {
  const timeRange = getRange(samples.map(sample => sample.time));
  const valueRange = getRange(samples.map(sample => sample.value));
  return samples.map(({time, value}) => ({
    x: inset + normalizeValue(time, timeRange, 1) * (width - 2 * inset),
    y:
      height -
      inset -
      normalizeValue(value, valueRange, 0.5) * (height - 2 * inset),
  }));
}

function formatPoint({x, y}: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns SVG path data. Fewer than two points give a horizontal line at half height. */
export function buildLinePath(
  points: readonly Point[],
  {width, height, inset}: ChartFrame,
): string {
  const vertices =
    points.length < 2
      ? [inset, width - inset].map(x => ({x, y: height / 2}))
      : points;
  return `M${vertices.map(formatPoint).join('L')}`;
}

/** Closes `linePath` along the bottom edge of the frame. */
export function buildAreaPath(
  linePath: string,
  {height, inset}: ChartFrame,
): string {
  return `${linePath}V${height}H${inset}Z`;
}

/** Returns the index of the point that is horizontally nearest to `x`, or -1 without points. */
export function findNearestIndex(points: readonly Point[], x: number): number {
  const distances = points.map(point => Math.abs(point.x - x));
  return distances.indexOf(Math.min(...distances));
}
