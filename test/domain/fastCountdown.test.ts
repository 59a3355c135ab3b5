import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {subSeconds} from 'date-fns/subSeconds';
import {calculateFastCountdown} from '../../src/domain/fastCountdown';
import {calculatePrayerTimes} from '../../src/domain/prayerTimes';
import {buildPrayerSettings, RAMADAN_2027} from '../support/prayerFixtures';

const settings = buildPrayerSettings();
const getTimes = (date: string) =>
  calculatePrayerTimes(settings, RAMADAN_2027, date)!;
const getCountdown = (now: Date) =>
  calculateFastCountdown(settings, RAMADAN_2027, now);

it('rounds the time until iftar up', () => {
  const now = subSeconds(getTimes('2027-02-19').maghrib, 90);
  expect(getCountdown(now)).toEqual({target: 'iftar', remainingMinutes: 2});
});

it('rounds the time until the end of suhoor down', () => {
  const now = subSeconds(getTimes('2027-02-19').fajr, 90);
  expect(getCountdown(now)).toEqual({target: 'suhoorEnd', remainingMinutes: 1});
});

it('counts down to the first suhoor from Maghrib on the eve of Ramadan', () => {
  const now = getTimes('2027-02-07').maghrib;
  expect(getCountdown(now)).toEqual({
    target: 'suhoorEnd',
    remainingMinutes: differenceInMinutes(getTimes('2027-02-08').fajr, now),
  });
});

it('has no iftar on the day before Ramadan', () => {
  expect(getCountdown(getTimes('2027-02-07').asr)).toBeNull();
});

it('has no suhoor after the last iftar', () => {
  expect(getCountdown(getTimes('2027-03-09').maghrib)).toBeNull();
});
