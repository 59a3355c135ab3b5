import {create} from 'zustand';

import {
  countLogsByDate,
  isCountedLog,
  sumPendingCoins,
} from '../domain/activityLog';
import type {LocalDate} from '../domain/localDate';
import {calculateStreak, type Streak} from '../domain/streak';
import type {StudentData} from '../domain/studentData';

export interface StudentState extends StudentData {
  /** False until `snapshot` and `logs` have been read from SQLite. */
  isLoaded: boolean;
  /** The failure of the last sync, or null when it succeeded. */
  syncError: unknown;
  /** Server time minus device time at the last download. */
  clockOffsetMs: number;
}

export const INITIAL_STUDENT_STATE: StudentState = {
  snapshot: null,
  logs: [],
  isLoaded: false,
  syncError: null,
  clockOffsetMs: 0,
};

/** A read-only mirror of the signed-in student's rows in SQLite. src/sync writes it. */
export const useStudentStore = create<StudentState>(
  () => INITIAL_STUDENT_STATE,
);

const EMPTY_LIST: never[] = [];

export const selectSeason = ({snapshot}: StudentState) =>
  snapshot?.season ?? null;

export const selectWallet = ({snapshot}: StudentState) =>
  snapshot?.wallet ?? null;

export const selectPrayerSettings = ({snapshot}: StudentState) =>
  snapshot?.prayerSettings ?? null;

export const selectActivityTypes = ({snapshot}: StudentState) =>
  snapshot?.activityTypes ?? EMPTY_LIST;

export const selectScores = ({snapshot}: StudentState) =>
  snapshot?.scores ?? EMPTY_LIST;

export const selectUnsyncedCount = ({logs}: StudentState) =>
  logs.filter(log => log.isQueued).length;

export const selectPendingCoins = ({logs}: StudentState) =>
  sumPendingCoins(logs);

/** Returns a new array, so pass it through `useShallow`. */
export const selectCountedLogs = ({logs}: StudentState) =>
  logs.filter(isCountedLog);

/** Returns a new object, so pass it through `useShallow`. */
export function selectStreak(
  {snapshot, logs}: StudentState,
  today: LocalDate,
): Streak {
  return snapshot
    ? calculateStreak(snapshot.season, countLogsByDate(logs), today)
    : {current: 0, best: 0};
}
