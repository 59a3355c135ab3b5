import type {ActivityLog} from './activityLog';
import type {ActivityType} from './activityType';
import type {LocalDate} from './localDate';
import type {PrayerSettings} from './prayerTimes';
import type {SeasonDates} from './season';

export interface Season extends SeasonDates {
  id: string;
  hijriYear: number;
}

export interface Wallet {
  seasonId: string;
  clubId: number;
  clubCoins: number;
  skillCoins: string;
  /** Within a season, the greater revision is the newer wallet. */
  revision: number;
}

export interface AssessmentScore {
  assessmentId: string;
  title: string;
  date: LocalDate;
  score: string;
  maxScore: number;
}

/** The server's data, other than logs, as of the last sync. */
export interface StudentSnapshot {
  season: Season;
  timeZone: string;
  activityTypes: ActivityType[];
  prayerSettings: PrayerSettings | null;
  wallet: Wallet;
  /** Newest first. */
  scores: AssessmentScore[];
  /** Limits the next download to the logs that changed after this one. */
  cursor: string;
}

/** Everything that the phone stores for one student. */
export interface StudentData {
  /** Null until the first download. */
  snapshot: StudentSnapshot | null;
  /** In insertion order, including rejected and undone logs. */
  logs: ActivityLog[];
}
