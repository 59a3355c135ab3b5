import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {
  formatUtcOffset,
  getTimeZoneLabel,
  type TimeZone,
} from '../../../domain/timeZones';
import {useChangeTimeZone} from '../../../hooks/useInstitution';
import {notifySuccess} from '../../../services/toast';

type TimeZoneSheetProps = {timeZone: TimeZone; onClose: () => void};

export function TimeZoneSheet({timeZone, onClose}: TimeZoneSheetProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const change = useChangeTimeZone();

  function saveTimeZone() {
    change.mutate(timeZone.name, {
      onSuccess: () => {
        notifySuccess(t('settings.timeZone.saved'));
        navigation.goBack();
      },
    });
  }

  return (
    <ConfirmSheet
      title={t('settings.timeZone.confirmTitle', {
        city: getTimeZoneLabel(timeZone.name),
      })}
      message={t('settings.timeZone.confirmMessage', {
        offset: formatUtcOffset(timeZone.utcOffsetMinutes),
      })}
      confirmLabel={t('settings.timeZone.confirm')}
      isLoading={change.isPending}
      error={change.error}
      onConfirm={saveTimeZone}
      onClose={onClose}
    />
  );
}
