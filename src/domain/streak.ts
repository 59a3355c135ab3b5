import type {LocalDate} from './localDate';
import {listSeasonDates, type SeasonDates} from './season';

/** The number of counted logs that makes a date a streak day. */
export const STREAK_LOG_COUNT = 3;

export interface Streak {
  current: number;
  best: number;
}

/**
 * An unfinished `today` does not break the streak. After the season, `current`
 * is the run that ends on the last day.
 */
export function calculateStreak(
  season: SeasonDates,
  logCountByDate: Partial<Record<LocalDate, number>>,
  today: LocalDate,
): Streak {
  let current = 0;
  let best = 0;
  for (const date of listSeasonDates(season)) {
    if ((logCountByDate[date] ?? 0) >= STREAK_LOG_COUNT) {
      current += 1;
      best = Math.max(best, current);
    } else if (date < today) {
      current = 0;
    } else {
      break;
    }
  }
  return {current, best};
}
