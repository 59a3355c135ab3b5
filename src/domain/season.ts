import {addCalendarDays, countDaysBetween, type LocalDate} from './localDate';

export interface SeasonDates {
  startDate: LocalDate;
  dayCount: number;
}

export type SeasonPhase = 'before' | 'during' | 'after';

/** Returns the 1-based day number, or null for a date outside the season. */
export function getRamadanDay(
  season: SeasonDates,
  date: LocalDate,
): number | null {
  const ramadanDay = countDaysBetween(season.startDate, date) + 1;
  return ramadanDay >= 1 && ramadanDay <= season.dayCount ? ramadanDay : null;
}

export function getSeasonPhase(
  season: SeasonDates,
  date: LocalDate,
): SeasonPhase {
  if (date < season.startDate) {
    return 'before';
  }
  return getRamadanDay(season, date) === null ? 'after' : 'during';
}

/** Lists the season's dates in order. Index 0 is day 1. */
export function listSeasonDates(season: SeasonDates): LocalDate[] {
  return Array.from({length: season.dayCount}, (_, index) =>
    addCalendarDays(season.startDate, index),
  );
}

/** Only today and yesterday can be logged, and only inside the season. */
export function isLoggableDate(
  season: SeasonDates,
  date: LocalDate,
  today: LocalDate,
): boolean {
  const isRecent = date === today || date === addCalendarDays(today, -1);
  return isRecent && getRamadanDay(season, date) !== null;
}
