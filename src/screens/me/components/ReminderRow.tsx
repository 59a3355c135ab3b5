import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/lists/ListRow';
import {Toggle} from '../../../components/base/Toggle';
import type {IconGlyph} from '../../../constants/icons';
import {useDependencies} from '../../../hooks/useDependencies';
import {
  useHasNotificationPermission,
  useRequestNotificationPermission,
} from '../../../hooks/useNotificationPermission';
import {useSession} from '../../../hooks/useSession';
import {
  updateReminderSettings,
  useReminderSettings,
} from '../../../store/reminderSettingsStore';

type ReminderRowProps = PropsWithChildren<{
  setting: 'dailyReminder' | 'prayerReminders';
  icon: IconGlyph;
  /** Disables the toggle, and is shown under the title. */
  unavailableReason?: string;
}>;

/** The toggle of one reminder `setting`, with `children` before it. */
export function ReminderRow({
  setting,
  icon,
  unavailableReason,
  children,
}: ReminderRowProps) {
  const {t} = useTranslation();
  const {pushService} = useDependencies();
  const {profile} = useSession();
  const settings = useReminderSettings(profile.id);
  const hasPermission = useHasNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  const title = t(`reminders.${setting}`);
  const isAvailable = unavailableReason === undefined;

  function changeSetting(isOn: boolean) {
    // The choice is kept after a denial, and applies once the permission is granted.
    updateReminderSettings(profile.id, {[setting]: isOn});
    if (isOn && !settings.hasRequestedPermission) {
      requestPermission.mutate(undefined, {
        onSettled: () =>
          updateReminderSettings(profile.id, {hasRequestedPermission: true}),
      });
    }
  }

  if (
    isAvailable &&
    settings.hasRequestedPermission &&
    hasPermission === false
  ) {
    return (
      <ListRow
        icon={icon}
        title={title}
        subtitle={t('reminders.enableInSettings')}
        onPress={() => pushService.openSettings()}
      />
    );
  }
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={unavailableReason}
      trailing={
        <>
          {children}
          <Toggle
            label={title}
            isOn={isAvailable && settings[setting]}
            isDisabled={!isAvailable}
            onChange={changeSetting}
          />
        </>
      }
    />
  );
}
