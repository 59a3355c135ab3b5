import type {PrayerSettings} from '../../src/domain/prayerTimes';

export const RAMADAN_2027 = {startDate: '2027-02-08', dayCount: 30};

/** The school is placed where solar noon matches the test's time zone. */
export function buildPrayerSettings(
  overrides: Partial<PrayerSettings> = {},
): PrayerSettings {
  const utcOffsetMinutes = -new Date(2027, 1, 8).getTimezoneOffset();
  return {
    latitude: 11.05,
    longitude: Math.max(-170, Math.min(170, utcOffsetMinutes / 4)),
    method: 'Karachi',
    asrRule: 'standard',
    adjustments: {fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0},
    ...overrides,
  };
}
