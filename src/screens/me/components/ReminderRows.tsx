import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/base/Banner';
import {RowGroup} from '../../../components/lists/RowGroup';
import {Notification, SunFog} from '../../../constants/icons';
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';
import {usePrayerTimes} from '../../../hooks/usePrayerTimes';
import {useSession} from '../../../hooks/useSession';
import {useToday} from '../../../hooks/useToday';
import {
  updateReminderSettings,
  useReminderSettings,
} from '../../../store/reminderSettingsStore';
import {
  selectPrayerSettings,
  useStudentStore,
} from '../../../store/studentStore';
import {InexactAlarmBanner} from './InexactAlarmBanner';
import {ReminderRow} from './ReminderRow';
import {ReminderTimeButton} from './ReminderTimeButton';

export function ReminderRows() {
  const {t} = useTranslation();
  const {profile} = useSession();
  const settings = useReminderSettings(profile.id);
  const lacksCoordinates = useStudentStore(
    ({snapshot}) => snapshot?.prayerSettings === null,
  );
  const hasCoordinates = useStudentStore(selectPrayerSettings) !== null;
  const {times} = usePrayerTimes(useToday());
  const isNarrowLayout = useIsNarrowLayout();
  const timeButton = (
    <ReminderTimeButton
      variant={isNarrowLayout ? 'row' : 'tag'}
      time={settings.reminderTime}
      onChange={reminderTime =>
        updateReminderSettings(profile.id, {reminderTime})
      }
    />
  );
  return (
    <>
      <RowGroup>
        <ReminderRow setting="dailyReminder" icon={Notification}>
          {!isNarrowLayout && timeButton}
        </ReminderRow>
        {isNarrowLayout && timeButton}
        <ReminderRow
          setting="prayerReminders"
          icon={SunFog}
          unavailableReason={
            lacksCoordinates ? t('reminders.needsCoordinates') : undefined
          }
        />
      </RowGroup>
      {hasCoordinates && !times && (
        <Banner tone="info" message={t('reminders.noTimesToday')} />
      )}
      {(settings.dailyReminder || settings.prayerReminders) && (
        <InexactAlarmBanner />
      )}
    </>
  );
}
