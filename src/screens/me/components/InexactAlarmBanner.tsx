import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/base/Banner';
import {Timer1} from '../../../constants/icons';
import {useDependencies} from '../../../hooks/useDependencies';
import {
  useCanScheduleExactAlarms,
  useHasNotificationPermission,
} from '../../../hooks/useNotificationPermission';

/** From Android 14, exact alarms are off until the user permits them. */
export function InexactAlarmBanner() {
  const {t} = useTranslation();
  const {pushService} = useDependencies();
  const hasPermission = useHasNotificationPermission();
  const canScheduleExactAlarms = useCanScheduleExactAlarms();
  if (!hasPermission || canScheduleExactAlarms !== false) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon={Timer1}
      message={t('reminders.mayBeLate')}
      detail={t('reminders.mayBeLateDetail')}
      action={{
        label: t('reminders.allow'),
        onPress: () => pushService.openAlarmSettings(),
      }}
    />
  );
}
