import type {LocalDate} from './localDate';
import {listSeasonDates, type SeasonDates} from './season';
import {STREAK_LOG_COUNT} from './streak';

/** The last ten nights start with the 21st, also in a month of 29 days. */
export const FIRST_OF_LAST_TEN_NIGHTS = 21;

/** A log that is neither rejected nor undone. */
export interface CountedLog {
  typeCode: string;
  activityDate: LocalDate;
  quantity: number | null;
  coinsAwarded: number;
}

export interface LogTotals {
  logCount: number;
  quantity: number;
  coins: number;
}

export type DayStatus = 'streak' | 'partial' | 'empty' | 'future';

export interface DayRecord {
  date: LocalDate;
  ramadanDay: number;
  logCount: number;
  status: DayStatus;
  isToday: boolean;
}

export function sumLogs(logs: CountedLog[]): LogTotals {
  return {
    logCount: logs.length,
    quantity: logs.reduce((sum, log) => sum + (log.quantity ?? 0), 0),
    coins: logs.reduce((sum, log) => sum + log.coinsAwarded, 0),
  };
}

function getDayStatus(logCount: number, isFuture: boolean): DayStatus {
  if (logCount > 0) {
    return logCount >= STREAK_LOG_COUNT ? 'streak' : 'partial';
  }
  return isFuture ? 'future' : 'empty';
}

export function listDayRecords(
  season: SeasonDates,
  logs: CountedLog[],
  today: LocalDate,
): DayRecord[] {
  return listSeasonDates(season).map((date, index) => {
    const logCount = logs.filter(log => log.activityDate === date).length;
    return {
      date,
      ramadanDay: index + 1,
      logCount,
      status: getDayStatus(logCount, date > today),
      isToday: date === today,
    };
  });
}
