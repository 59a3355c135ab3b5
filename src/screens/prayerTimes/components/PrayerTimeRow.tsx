import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActivityIcon} from '../../../components/activities/ActivityIcon';
import {AppText} from '../../../components/base/AppText';
import {IconButton} from '../../../components/base/IconButton';
import {Add, Minus} from '../../../constants/icons';
import {MAX_ADJUSTMENT_MINUTES, type Prayer} from '../../../domain/prayerTimes';
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';

type PrayerTimeRowProps = {
  prayer: Prayer;
  time: string | null;
  /** In minutes. */
  adjustment: number;
  onAdjust: (adjustment: number) => void;
};

export function PrayerTimeRow({
  prayer,
  time,
  adjustment,
  onAdjust,
}: PrayerTimeRowProps) {
  const {t} = useTranslation();
  const isNarrowLayout = useIsNarrowLayout();
  const name = t(`today.activityNames.${prayer}`);
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 py-2">
      {!isNarrowLayout && <ActivityIcon typeCode={prayer} size={40} />}
      <View accessible className="shrink grow">
        <AppText variant="label">{name}</AppText>
        {adjustment !== 0 && (
          <AppText variant="caption" color="link">
            {t(
              adjustment > 0
                ? 'prayerTimes.minutesLater'
                : 'prayerTimes.minutesEarlier',
              {minutes: Math.abs(adjustment)},
            )}
          </AppText>
        )}
      </View>
      <View className="flex-row items-center">
        <IconButton
          icon={Minus}
          label={t('prayerTimes.moveEarlier', {prayer: name})}
          isDisabled={adjustment <= -MAX_ADJUSTMENT_MINUTES}
          onPress={() => onAdjust(adjustment - 1)}
        />
        <AppText
          aria-live="polite"
          variant="heading"
          className="min-w-[60px] text-center">
          {time ?? '--:--'}
        </AppText>
        <IconButton
          icon={Add}
          label={t('prayerTimes.moveLater', {prayer: name})}
          isDisabled={adjustment >= MAX_ADJUSTMENT_MINUTES}
          onPress={() => onAdjust(adjustment + 1)}
        />
      </View>
    </View>
  );
}
