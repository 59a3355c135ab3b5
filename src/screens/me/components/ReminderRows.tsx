import {useTranslation} from 'react-i18next';
import {RowGroup} from '../../../components/RowGroup';
import {Notification, SunFog} from '../../../constants/icons';
import {useSession} from '../../../hooks/useSession';
import {
  updateReminderSettings,
  useReminderSettings,
} from '../../../store/reminderSettingsStore';
import {useStudentStore} from '../../../store/studentStore';
import {ReminderRow} from './ReminderRow';
import {ReminderTimeButton} from './ReminderTimeButton';

export function ReminderRows() {
  const {t} = useTranslation();
  const {profile} = useSession();
  const settings = useReminderSettings(profile.id);
  const lacksCoordinates = useStudentStore(
    ({snapshot}) => snapshot?.prayerSettings === null,
  );
  return (
    <RowGroup>
      <ReminderRow setting="dailyReminder" icon={Notification}>
        <ReminderTimeButton
          time={settings.reminderTime}
          onChange={reminderTime =>
            updateReminderSettings(profile.id, {reminderTime})
          }
        />
      </ReminderRow>
      <ReminderRow
        setting="prayerReminders"
        icon={SunFog}
        unavailableReason={
          lacksCoordinates ? t('reminders.needsCoordinates') : undefined
        }
      />
    </RowGroup>
  );
}
