import clsx from 'clsx';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/base/AppText';
import {countLogsByDate} from '../../../domain/activityLog';
import type {LocalDate} from '../../../domain/localDate';
import {STREAK_LOG_COUNT} from '../../../domain/streak';
import {useStreak} from '../../../hooks/useStreak';
import {useStudentStore} from '../../../store/studentStore';
import {SpringOnIncrease} from './SpringOnIncrease';

type StreakHintProps = {date: LocalDate; isToday: boolean};

/** The progress of `date` toward a streak day. */
export function StreakHint({date, isToday}: StreakHintProps) {
  const {t} = useTranslation();
  const logCount = useStudentStore(
    state => countLogsByDate(state.logs)[date] ?? 0,
  );
  const hasStreak = useStreak().current > 0;
  const missingCount = Math.max(STREAK_LOG_COUNT - logCount, 0);
  const day = isToday ? 'today' : 'yesterday';

  function getMessage(): string {
    if (logCount === 0) {
      return t(`today.hint.${day}.empty`);
    }
    if (missingCount === 0) {
      return t(`today.hint.${day}.kept`);
    }
    return isToday && !hasStreak
      ? t('today.hint.today.toStart', {count: missingCount})
      : t(`today.hint.${day}.toKeep`, {count: missingCount});
  }

  return (
    <View className="-my-1 min-h-8 flex-row items-center gap-3">
      <AppText
        variant={missingCount === 0 ? 'captionStrong' : 'caption'}
        color={missingCount === 0 ? 'accentText' : 'muted'}
        className="flex-1">
        {getMessage()}
      </AppText>
      <SpringOnIncrease key={date} value={STREAK_LOG_COUNT - missingCount}>
        <View aria-hidden className="flex-row gap-1 pe-1">
          {Array.from({length: STREAK_LOG_COUNT}, (_, index) => (
            <View
              key={index}
              className={clsx(
                'h-1.5 w-5 rounded-full',
                index < logCount ? 'bg-accentStrong' : 'bg-outline',
              )}
            />
          ))}
        </View>
      </SpringOnIncrease>
    </View>
  );
}
