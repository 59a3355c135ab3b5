export type Point = {x: number; y: number};

export type Sample = {time: number; value: number};

/** `inset` keeps the stroke and the marker inside the drawing area. */
export type ChartFrame = {width: number; height: number; inset: number};

type Range = {min: number; max: number};

export function getRange(values: readonly number[]): Range {
  return {min: Math.min(...values), max: Math.max(...values)};
}

function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Keeps the first and last sample, and averages the rest in at most `bucketCount` buckets. */
export function downsampleSeries(
  samples: readonly Sample[],
  bucketCount: number,
): Sample[] {
  const interior = samples.slice(1, -1);
  const bucketSize = Math.ceil(interior.length / bucketCount);
  const means = [];
  for (let start = 0; start < interior.length; start += bucketSize) {
    const bucket = interior.slice(start, start + bucketSize);
    means.push({
      time: getMean(bucket.map(sample => sample.time)),
      value: getMean(bucket.map(sample => sample.value)),
    });
  }
  return [...samples.slice(0, 1), ...means, ...samples.slice(1).slice(-1)];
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

/** Returns the lesser slope of the two segments at `point`, or 0 at a peak, trough or end. */
function getTangentSlope(point: Point, previous?: Point, next?: Point): number {
  if (!previous || !next) {
    return 0;
  }
  const slopeBefore = (point.y - previous.y) / (point.x - previous.x);
  const slopeAfter = (next.y - point.y) / (next.x - point.x);
  return slopeBefore * slopeAfter > 0
    ? Math.sign(slopeAfter) *
        Math.min(Math.abs(slopeBefore), Math.abs(slopeAfter))
    : 0;
}

/**
 * Returns the SVG path data of a monotone curve, which never overshoots `points`.
 * Fewer than two points give a horizontal line at half height.
 */
export function buildLinePath(
  points: readonly Point[],
  {width, height, inset}: ChartFrame,
): string {
  if (points.length < 2) {
    return `M${inset} ${height / 2}H${width - inset}`;
  }
  const knots = points.map((point, index) => ({
    ...point,
    slope: getTangentSlope(point, points[index - 1], points[index + 1]),
  }));
  const commands = knots.map((end, index) => {
    const start = knots[index - 1];
    if (!start) {
      return `M${formatPoint(end)}`;
    }
    const offset = (end.x - start.x) / 3;
    const firstControl = {
      x: start.x + offset,
      y: start.y + start.slope * offset,
    };
    const secondControl = {x: end.x - offset, y: end.y - end.slope * offset};
    return `C${[firstControl, secondControl, end].map(formatPoint).join(' ')}`;
  });
  return commands.join('');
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
