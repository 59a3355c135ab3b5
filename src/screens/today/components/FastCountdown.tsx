import {endOfMinute} from 'date-fns/endOfMinute';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/base/AppText';
import {calculateFastCountdown} from '../../../domain/fastCountdown';
import {useClock} from '../../../hooks/useClock';
import {i18n} from '../../../i18n';
import {
  selectPrayerSettings,
  selectSeason,
  useStudentStore,
} from '../../../store/studentStore';

function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours > 0) {
    return i18n.t('prayerTimes.countdown.hoursMinutes', {hours, minutes});
  }
  return minutes > 0
    ? i18n.t('prayerTimes.countdown.minutes', {minutes})
    : i18n.t('prayerTimes.countdown.seconds');
}

/** The time until iftar or the end of suhoor, or `fallback` when there is none. */
export function FastCountdown({fallback = null}: {fallback?: ReactNode}) {
  const {t} = useTranslation();
  const settings = useStudentStore(selectPrayerSettings);
  const season = useStudentStore(selectSeason);
  // Prayer times are whole minutes, so the text changes once a minute.
  const timestamp = useClock(now => endOfMinute(now).getTime());
  const countdown =
    settings &&
    season &&
    calculateFastCountdown(settings, season, new Date(timestamp));
  if (!countdown) {
    return fallback;
  }
  return (
    <AppText color="white">
      {t(`prayerTimes.countdown.${countdown.target}`, {
        duration: formatDuration(countdown.remainingMinutes),
      })}
    </AppText>
  );
}
