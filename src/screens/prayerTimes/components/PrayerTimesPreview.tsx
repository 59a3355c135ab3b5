import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/base/AppText';
import {Banner} from '../../../components/base/Banner';
import {RowGroup} from '../../../components/lists/RowGroup';
import {SectionHeader} from '../../../components/base/SectionHeader';
import {
  areTimesPlausible,
  countDaysWithoutTimes,
} from '../../../domain/prayerSettingsChecks';
import {
  calculatePrayerTimes,
  PRAYERS,
  type Prayer,
  type PrayerSettings,
} from '../../../domain/prayerTimes';
import {formatTimeAtOffset} from '../../../domain/zonedTime';
import {formatDate} from '../../../i18n/dates';
import type {Schemas} from '../../../services/apiTypes';
import {PrayerTimeRow} from './PrayerTimeRow';

type PrayerTimesPreviewProps = {
  settings: PrayerSettings;
  school: Schemas['SchoolPrayerSettings'];
  onAdjust: (prayer: Prayer, minutes: number) => void;
};

export function PrayerTimesPreview({
  settings,
  school,
  onAdjust,
}: PrayerTimesPreviewProps) {
  const {t} = useTranslation();
  const {season, timeZone, today, utcOffsetMinutes} = school;
  const times = calculatePrayerTimes(settings, season, today);
  const missingDayCount = countDaysWithoutTimes(settings, season);
  return (
    <>
      <SectionHeader title={t('prayerTimes.previewTitle')}>
        <AppText
          variant="caption"
          color="muted">{`${formatDate(today, 'dayMonth')} · ${timeZone}`}</AppText>
      </SectionHeader>
      {(!times || missingDayCount > 0) && (
        <Banner
          message={
            missingDayCount > 0
              ? t('prayerTimes.unavailableDays', {count: missingDayCount})
              : t('prayerTimes.unavailableToday')
          }
          detail={t('prayerTimes.unavailableDetail')}
        />
      )}
      {times && !areTimesPlausible(times, utcOffsetMinutes) && (
        <Banner
          message={t('prayerTimes.implausible')}
          detail={t('prayerTimes.implausibleDetail')}
        />
      )}
      <RowGroup>
        {PRAYERS.map(prayer => (
          <PrayerTimeRow
            key={prayer}
            prayer={prayer}
            time={times && formatTimeAtOffset(times[prayer], utcOffsetMinutes)}
            adjustment={settings.adjustments[prayer]}
            onAdjust={minutes => onAdjust(prayer, minutes)}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="muted" className="mb-2">
        {t('prayerTimes.adjustmentHint')}
      </AppText>
    </>
  );
}
