import {clsx} from 'clsx';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import type {DayRecord} from '../../../domain/monthRecord';
import {DayStatusMark} from './DayStatusMark';
import {dayTones} from './dayTones';

const NIGHT_SKY_TONE = {background: 'bg-ink/30', color: 'white'} as const;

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
    isOnNightSky && day.logCount === 0 ? NIGHT_SKY_TONE : dayTones[day.status];
  const todayBorder = isOnNightSky ? 'border-white' : 'border-foreground';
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
      className={clsx(
        'w-1/5 rounded-[19px] border-2 p-px active:opacity-60',
        day.isToday ? todayBorder : 'border-transparent',
      )}>
      <View
        className={clsx(
          'min-h-[46px] grow items-center justify-center rounded-2xl',
          background,
        )}>
        <AppText variant="label" color={color}>
          {day.ramadanDay}
        </AppText>
        <DayStatusMark status={day.status} color={color} />
      </View>
    </Pressable>
  );
}
