import {
  calculatePrayerTimes,
  type PrayerSettings,
  type PrayerTimes,
} from './prayerTimes';
import {listSeasonDates, type SeasonDates} from './season';
import {formatTimeAtOffset} from './zonedTime';

const EARLIEST_DHUHR = '10:30';
const LATEST_DHUHR = '15:30';

export function countDaysWithoutTimes(
  settings: PrayerSettings,
  season: SeasonDates,
): number {
  return listSeasonDates(season).filter(
    date => calculatePrayerTimes(settings, season, date) === null,
  ).length;
}

/** Swapped coordinates or a missing sign move Dhuhr far from local midday. */
export function areTimesPlausible(
  times: PrayerTimes,
  utcOffsetMinutes: number,
): boolean {
  const dhuhr = formatTimeAtOffset(times.dhuhr, utcOffsetMinutes);
  return dhuhr >= EARLIEST_DHUHR && dhuhr <= LATEST_DHUHR;
}
