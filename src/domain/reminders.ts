import {parseISO} from 'date-fns/parseISO';
import type {LocalDate} from './localDate';
import {
  calculatePrayerTimes,
  PRAYERS,
  type Prayer,
  type PrayerSettings,
} from './prayerTimes';
import {listSeasonDates, type SeasonDates} from './season';

/** notifee documents a limit of 50 triggers on Android and 64 on iOS. */
const MAX_SCHEDULED_REMINDERS = 50;

export interface ReminderSettings {
  dailyReminder: boolean;
  /** The daily reminder's local time as `HH:mm`. */
  reminderTime: string;
  prayerReminders: boolean;
}

export interface Reminder {
  id: string;
  kind: Prayer | 'daily';
  activityDate: LocalDate;
  ramadanDay: number;
  timestamp: number;
}

/** Lists every reminder of the season in order of time. */
export function listSeasonReminders(
  settings: ReminderSettings,
  season: SeasonDates,
  prayerSettings: PrayerSettings | null,
): Reminder[] {
  const reminders: Reminder[] = [];
  listSeasonDates(season).forEach((activityDate, index) => {
    const addReminder = (kind: Reminder['kind'], time: Date) =>
      reminders.push({
        id: `${activityDate}-${kind}`,
        kind,
        activityDate,
        ramadanDay: index + 1,
        timestamp: time.getTime(),
      });

    if (settings.dailyReminder) {
      addReminder(
        'daily',
        parseISO(`${activityDate}T${settings.reminderTime}`),
      );
    }
    const times =
      settings.prayerReminders && prayerSettings
        ? calculatePrayerTimes(prayerSettings, season, activityDate)
        : null;
    if (times) {
      PRAYERS.forEach(prayer => addReminder(prayer, times[prayer]));
    }
  });
  return reminders.sort((first, second) => first.timestamp - second.timestamp);
}

/**
 * Selects the earliest future `reminders` that fit within the limit beside
 * `scheduledIds`. `reminders` must be in order of time.
 */
export function selectRemindersToSchedule<
  Item extends Pick<Reminder, 'id' | 'timestamp'>,
>(reminders: Item[], now: Date, scheduledIds: string[] = []): Item[] {
  return reminders
    .filter(
      ({id, timestamp}) =>
        timestamp > now.getTime() && !scheduledIds.includes(id),
    )
    .slice(0, Math.max(0, MAX_SCHEDULED_REMINDERS - scheduledIds.length));
}
