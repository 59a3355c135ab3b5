import {toLocalDate} from '../../src/domain/localDate';
import {listSeasonReminders} from '../../src/domain/reminders';
import {listSeasonDates} from '../../src/domain/season';
import {buildPrayerSettings, RAMADAN_2027} from '../support/prayerFixtures';

const ALL_ENABLED = {
  dailyReminder: true,
  reminderTime: '20:30',
  prayerReminders: true,
};

function listReminders(overrides = {}, season = RAMADAN_2027) {
  return listSeasonReminders(
    {...ALL_ENABLED, ...overrides},
    season,
    buildPrayerSettings(),
  );
}

it('lists six reminders a day with distinct ids', () => {
  expect(new Set(listReminders().map(({id}) => id)).size).toBe(180);
});

it('lists nothing when both reminders are off', () => {
  expect(listReminders({dailyReminder: false, prayerReminders: false})).toEqual(
    [],
  );
});

it('lists only daily reminders for a school without coordinates', () => {
  const reminders = listSeasonReminders(ALL_ENABLED, RAMADAN_2027, null);
  expect(new Set(reminders.map(({kind}) => kind))).toEqual(new Set(['daily']));
});

it('fires only on the dates of the season', () => {
  const season = {startDate: '2027-02-09', dayCount: 29};
  const dates = listReminders({}, season).map(({timestamp}) =>
    toLocalDate(new Date(timestamp)),
  );
  expect([...new Set(dates)]).toEqual(listSeasonDates(season));
});

it('fires the daily reminder at the chosen local time', () => {
  const [reminder] = listReminders({prayerReminders: false});
  expect(reminder?.timestamp).toBe(new Date(2027, 1, 8, 20, 30).getTime());
});

it('sorts the daily reminder among the prayers', () => {
  const kinds = listReminders({reminderTime: '10:00'}).map(({kind}) => kind);
  expect(kinds.slice(0, 3)).toEqual(['fajr', 'daily', 'dhuhr']);
});

it('keeps the ids when the reminder time changes', () => {
  const getIds = (reminderTime: string) =>
    new Set(listReminders({reminderTime}).map(({id}) => id));
  expect(getIds('06:00')).toEqual(getIds('21:00'));
});
