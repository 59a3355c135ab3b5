import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {listSeasonReminders} from '../domain/reminders';
import {translateReminder} from '../i18n/reminders';
import {cancelReminders, replaceReminders} from '../services/reminderScheduler';
import {notifyError} from '../services/toast';
import {useAccountStore} from '../store/accountStore';
import {useReminderSettings} from '../store/reminderSettingsStore';
import {
  selectPrayerSettings,
  selectSeason,
  useStudentStore,
} from '../store/studentStore';
import {useDependencies} from './useDependencies';
import {useIsForeground} from './useIsForeground';
import {useHasNotificationPermission} from './useNotificationPermission';
import {useOpenDay} from './useOpenDay';
import {useSession} from './useSession';

/** Keeps the signed-in student's reminders scheduled, and opens the day of a pressed one. */
export function useReminders(): void {
  const {t} = useTranslation();
  const {pushService} = useDependencies();
  const profileId = useSession().profile.id;
  const settings = useReminderSettings(profileId);
  const season = useStudentStore(selectSeason);
  const prayerSettings = useStudentStore(selectPrayerSettings);
  const hasPermission = useHasNotificationPermission();
  const isForeground = useIsForeground();
  const openDay = useOpenDay();

  // The time zone and the exact-alarm permission can change in the background,
  // so a return to the foreground also rebuilds the schedule.
  useEffect(() => {
    if (!isForeground || !season || hasPermission === undefined) {
      return;
    }
    const reminders = hasPermission
      ? listSeasonReminders(settings, season, prayerSettings)
      : [];
    replaceReminders(pushService, {
      channelName: t('reminders.title'),
      notifications: reminders.map(translateReminder),
    }).catch(() => notifyError(t('reminders.scheduleFailed')));
  }, [
    hasPermission,
    isForeground,
    prayerSettings,
    pushService,
    season,
    settings,
    t,
  ]);

  // Unmounting is not a sign-out: Android also unmounts an app that is closed.
  useEffect(
    () =>
      useAccountStore.subscribe(({session}) => {
        if (session?.profile.id !== profileId) {
          cancelReminders(pushService);
        }
      }),
    [profileId, pushService],
  );

  useEffect(
    () =>
      pushService.onMessage('pressed', ({activityDate}) =>
        openDay(activityDate),
      ),
    [openDay, pushService],
  );
}
