import {
  CalculationMethod,
  Coordinates,
  HighLatitudeRule,
  Madhab,
  PrayerTimes as AdhanPrayerTimes,
} from 'adhan';
import {parseISO} from 'date-fns/parseISO';
import type {LocalDate} from './localDate';
import {getRamadanDay, type SeasonDates} from './season';

/** In order of time. Each value is also the code of an activity type. */
export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;

export const CALCULATION_METHODS = [
  'MuslimWorldLeague',
  'Karachi',
  'UmmAlQura',
  'Egyptian',
  'Singapore',
  'MoonsightingCommittee',
  'NorthAmerica',
  'Turkey',
  'Dubai',
  'Qatar',
  'Kuwait',
  'Tehran',
] as const;

export const ASR_RULES = ['standard', 'hanafi'] as const;

export const MAX_ADJUSTMENT_MINUTES = 60;

const UMM_AL_QURA_RAMADAN_ISHA_MINUTES = 120;

export type Prayer = (typeof PRAYERS)[number];

export type PrayerTimes = Record<Prayer, Date>;

export interface PrayerSettings {
  latitude: number;
  longitude: number;
  method: (typeof CALCULATION_METHODS)[number];
  asrRule: (typeof ASR_RULES)[number];
  /** Minutes added to each calculated time. */
  adjustments: Record<Prayer, number>;
}

/**
 * Returns null when `date` has no five ordered times at the coordinates, as
 * during the polar night.
 */
export function calculatePrayerTimes(
  settings: PrayerSettings,
  season: SeasonDates,
  date: LocalDate,
): PrayerTimes | null {
  const parameters = CalculationMethod[settings.method]();
  parameters.madhab =
    settings.asrRule === 'hanafi' ? Madhab.Hanafi : Madhab.Shafi;
  // Where twilight lasts all night, the default rule makes Isha equal Fajr.
  parameters.highLatitudeRule = HighLatitudeRule.TwilightAngle;
  parameters.adjustments = {...settings.adjustments, sunrise: 0};
  if (settings.method === 'UmmAlQura' && getRamadanDay(season, date) !== null) {
    parameters.ishaInterval = UMM_AL_QURA_RAMADAN_ISHA_MINUTES;
  }

  const {fajr, dhuhr, asr, maghrib, isha} = new AdhanPrayerTimes(
    new Coordinates(settings.latitude, settings.longitude),
    parseISO(date),
    parameters,
  );
  // Every comparison with an invalid Date is false.
  const isOrdered =
    fajr < dhuhr && dhuhr < asr && asr < maghrib && maghrib < isha;
  return isOrdered ? {fajr, dhuhr, asr, maghrib, isha} : null;
}

/** Returns null once the time of Isha has passed. */
export function getNextPrayer(times: PrayerTimes, now: Date): Prayer | null {
  return PRAYERS.find(prayer => times[prayer] > now) ?? null;
}
