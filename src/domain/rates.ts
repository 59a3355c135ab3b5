import {getRange} from './lineChart';

const RATE_DECIMALS = 4;
const MIN_REFETCH_DELAY_MS = 15_000;
const MAX_REFETCH_DELAY_MS = 5 * 60_000;
/** Allows for the server's rate job and its cache. */
const TICK_PUBLISH_DELAY_MS = 10_000;

export type RateTick = {at: string; rate: string};

export type Trend = 'up' | 'down' | 'flat';

export function getTrend(difference: number): Trend {
  if (difference === 0) {
    return 'flat';
  }
  return difference > 0 ? 'up' : 'down';
}

/** Compares the last tick with the first. `percent` is unsigned and has one decimal. */
export function getRateChange(ticks: readonly RateTick[]): {
  trend: Trend;
  percent: string;
} {
  const [first, last] = [ticks.at(0), ticks.at(-1)];
  const ratio = first && last ? Number(last.rate) / Number(first.rate) : 1;
  const perMille = Math.round((ratio - 1) * 1000);
  return {
    trend: getTrend(perMille),
    percent: (Math.abs(perMille) / 10).toFixed(1),
  };
}

type RateSeries = {rate: string; ticks: readonly RateTick[]};

export function getRateExtremes({rate, ticks}: RateSeries): {
  high: string;
  low: string;
} {
  const {min, max} = getRange(
    [rate, ...ticks.map(tick => tick.rate)].map(Number),
  );
  return {high: max.toFixed(RATE_DECIMALS), low: min.toFixed(RATE_DECIMALS)};
}

/** Returns the labels at the top, middle and bottom. A flat line has only the middle one. */
export function listRateAxisLabels(series: RateSeries): string[] {
  const {high, low} = getRateExtremes(series);
  const middle = ((Number(high) + Number(low)) / 2).toFixed(RATE_DECIMALS);
  return high === low ? ['', middle, ''] : [high, middle, low];
}

/** Returns the start, middle and end in epoch milliseconds, or nothing for fewer than two ticks. */
export function listTimeAxisValues(ticks: readonly RateTick[]): number[] {
  const {min, max} = getRange(ticks.map(tick => Date.parse(tick.at)));
  return min < max ? [min, (min + max) / 2, max] : [];
}

/** Returns the time until the next tick is available, bounded because `now` may be wrong. */
export function getRatesRefetchDelay(
  nextUpdateAt: string,
  now: number,
): number {
  const delay = Date.parse(nextUpdateAt) + TICK_PUBLISH_DELAY_MS - now;
  return Math.min(Math.max(delay, MIN_REFETCH_DELAY_MS), MAX_REFETCH_DELAY_MS);
}
