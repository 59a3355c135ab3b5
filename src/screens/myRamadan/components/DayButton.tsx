import {clsx} from 'clsx';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {tones} from '../../../components/tones';
import type {DayRecord} from '../../../domain/monthRecord';
import {DayStatusMark} from './DayStatusMark';
import {dayTones} from './dayTones';

type DayButtonProps = {
  day: DayRecord;
  isOnNightSky?: boolean;
  onSelect: (day: DayRecord) => void;
};

/** One fifth of a calendar row. */
export function DayButton({
  day,
  isOnNightSky = false,
  onSelect,
}: DayButtonProps) {
  const {t} = useTranslation();
  const {background, color} =
    isOnNightSky && day.logCount === 0 ? tones.hero : dayTones[day.status];
  const labelParts = [
    t('myRamadan.day', {day: day.ramadanDay}),
    day.isToday && t('myRamadan.today'),
    t(`myRamadan.status.${day.status}`),
  ];
  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      disabled={day.status === 'future'}
      onPress={() => onSelect(day)}
      className="w-1/5 p-[3px] active:opacity-60">
      <View
        className={clsx(
          'min-h-[46px] grow items-center justify-center rounded-2xl border-2',
          background,
          !day.isToday && 'border-transparent',
          day.isToday && (isOnNightSky ? 'border-gold' : 'border-foreground'),
        )}>
        <AppText variant="label" color={color}>
          {day.ramadanDay}
        </AppText>
        <DayStatusMark status={day.status} color={color} />
      </View>
    </Pressable>
  );
}
