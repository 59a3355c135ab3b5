import {useMemo} from 'react';
import {toLocalDate, type LocalDate} from '../domain/localDate';
import {
  calculatePrayerTimes,
  getNextPrayer,
  type Prayer,
  type PrayerTimes,
} from '../domain/prayerTimes';
import {
  selectPrayerSettings,
  selectSeason,
  useStudentStore,
} from '../store/studentStore';
import {useClock} from './useClock';

type DayPrayerTimes = {
  /** Null when the school has no coordinates or the date has no valid times. */
  times: PrayerTimes | null;
  /** Null unless the date is today. */
  nextPrayer: Prayer | null;
};

export function usePrayerTimes(date: LocalDate): DayPrayerTimes {
  const settings = useStudentStore(selectPrayerSettings);
  const season = useStudentStore(selectSeason);
  const times = useMemo(
    () => settings && season && calculatePrayerTimes(settings, season, date),
    [settings, season, date],
  );
  const nextPrayer = useClock(now =>
    times && toLocalDate(now) === date ? getNextPrayer(times, now) : null,
  );
  return {times, nextPrayer};
}
