import type {Reminder} from '../domain/reminders';
import type {LocalNotification} from '../platform/PushService';
import {i18n} from '.';
import {formatDate} from './dates';

export function translateReminder({
  kind,
  ramadanDay,
  ...reminder
}: Reminder): LocalNotification {
  if (kind === 'daily') {
    return {
      ...reminder,
      title: i18n.t('reminders.dailyTitle', {day: ramadanDay}),
      body: i18n.t('reminders.dailyBody'),
    };
  }
  const prayer = i18n.t(`today.activityNames.${kind}`);
  const time = formatDate(reminder.timestamp, 'time');
  return {
    ...reminder,
    title: i18n.t('reminders.prayerTitle', {prayer}),
    body: i18n.t('reminders.prayerBody', {prayer, time}),
  };
}
