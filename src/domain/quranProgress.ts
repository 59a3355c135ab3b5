import type {LocalDate} from './localDate';
import {sumLogs, type CountedLog} from './monthRecord';
import {listSeasonDates, type SeasonDates} from './season';

export const QURAN_PAGE_COUNT = 604;

export interface QuranProgress {
  pagesRead: number;
  /** How many times the whole Quran was read. */
  completionCount: number;
  /**
   * The daily pages, today included, that finish the first reading by the last
   * day. Null once it is finished or the season is over.
   */
  requiredPagesPerDay: number | null;
}

export function countQuranPages(logs: CountedLog[]): number {
  return sumLogs(logs.filter(log => log.typeCode === 'quran')).quantity;
}

export function calculateQuranProgress(
  season: SeasonDates,
  logs: CountedLog[],
  today: LocalDate,
): QuranProgress {
  const pagesRead = countQuranPages(logs);
  const remainingPages = QURAN_PAGE_COUNT - pagesRead;
  const remainingDates = listSeasonDates(season).filter(date => date >= today);
  return {
    pagesRead,
    completionCount: Math.floor(pagesRead / QURAN_PAGE_COUNT),
    requiredPagesPerDay:
      remainingPages > 0 && remainingDates.length > 0
        ? Math.ceil(remainingPages / remainingDates.length)
        : null,
  };
}
