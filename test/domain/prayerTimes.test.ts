import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {subMinutes} from 'date-fns/subMinutes';
import {
  calculatePrayerTimes,
  getNextPrayer,
  type PrayerSettings,
} from '../../src/domain/prayerTimes';
import {buildPrayerSettings, RAMADAN_2027} from '../support/prayerFixtures';

const MAKKAH = {
  latitude: 21.42,
  longitude: 39.83,
  method: 'UmmAlQura',
} as const;

function calculateTimes(
  overrides: Partial<PrayerSettings> = {},
  date = '2027-02-19',
) {
  return calculatePrayerTimes(
    buildPrayerSettings(overrides),
    RAMADAN_2027,
    date,
  )!;
}

describe('calculatePrayerTimes', () => {
  it('puts Umm al-Qura Isha 120 minutes after Maghrib in Ramadan', () => {
    const {isha, maghrib} = calculateTimes(MAKKAH, '2027-02-19');
    expect(differenceInMinutes(isha, maghrib)).toBe(120);
  });

  it('puts Umm al-Qura Isha 90 minutes after Maghrib outside Ramadan', () => {
    const {isha, maghrib} = calculateTimes(MAKKAH, '2027-03-10');
    expect(differenceInMinutes(isha, maghrib)).toBe(90);
  });

  it('returns null during the polar night', () => {
    expect(
      calculateTimes({latitude: 69.65, longitude: 18.96}, '2030-01-05'),
    ).toBeNull();
  });

  it('separates Isha from the next Fajr where twilight lasts all night', () => {
    const oslo = {latitude: 59.91, longitude: 10.75};
    const {isha} = calculateTimes(oslo, '2027-06-21');
    const {fajr} = calculateTimes(oslo, '2027-06-22');
    expect(differenceInMinutes(fajr, isha)).toBeGreaterThan(60);
  });

  it('delays Asr under the Hanafi rule', () => {
    const {asr} = calculateTimes({asrRule: 'hanafi'});
    expect(differenceInMinutes(asr, calculateTimes().asr)).toBeGreaterThan(30);
  });

  it('adds the adjustment to the calculated time', () => {
    const adjustments = {fajr: -3, dhuhr: 0, asr: 0, maghrib: 0, isha: 0};
    expect(calculateTimes({adjustments}).fajr).toEqual(
      subMinutes(calculateTimes().fajr, 3),
    );
  });

  it('returns null when adjustments put Isha before Maghrib', () => {
    const adjustments = {fajr: 0, dhuhr: 0, asr: 0, maghrib: 60, isha: -60};
    expect(calculateTimes({adjustments})).toBeNull();
  });
});

describe('getNextPrayer', () => {
  const times = calculateTimes();

  it('advances at the time of a prayer', () => {
    expect(getNextPrayer(times, times.asr)).toBe('maghrib');
  });

  it('returns null after Isha', () => {
    expect(getNextPrayer(times, times.isha)).toBeNull();
  });
});
