import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {addCalendarDays, toLocalDate} from './localDate';
import {calculatePrayerTimes, type PrayerSettings} from './prayerTimes';
import {getRamadanDay, type SeasonDates} from './season';

export interface FastCountdown {
  target: 'suhoorEnd' | 'iftar';
  remainingMinutes: number;
}

/**
 * Counts down to the next Fajr or Maghrib, or returns null when that falls
 * outside the season. Rounding never shortens the fast.
 */
export function calculateFastCountdown(
  settings: PrayerSettings,
  season: SeasonDates,
  now: Date,
): FastCountdown | null {
  const today = toLocalDate(now);
  const todayTimes = calculatePrayerTimes(settings, season, today);
  const fastDate =
    todayTimes && now >= todayTimes.maghrib ? addCalendarDays(today, 1) : today;
  const times = calculatePrayerTimes(settings, season, fastDate);
  if (times === null || getRamadanDay(season, fastDate) === null) {
    return null;
  }
  if (now < times.fajr) {
    return {
      target: 'suhoorEnd',
      remainingMinutes: differenceInMinutes(times.fajr, now),
    };
  }
  return {
    target: 'iftar',
    remainingMinutes: differenceInMinutes(times.maghrib, now, {
      roundingMethod: 'ceil',
    }),
  };
}
