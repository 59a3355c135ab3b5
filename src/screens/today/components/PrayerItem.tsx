import clsx from 'clsx';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {getActivityIcon} from '../../../constants/activityIcons';
import {Clock} from '../../../constants/icons';
import {getActivityName} from '../../../i18n/activities';
import {formatDate} from '../../../i18n/dates';
import {useChecklistItem} from '../hooks/useChecklistItem';
import type {ChecklistItemProps} from '../types';
import {StatusDisc} from './StatusDisc';
import {UndoButton} from './UndoButton';

type PrayerItemProps = ChecklistItemProps & {
  /** Undefined when the school has no prayer times. */
  time: Date | undefined;
  isNext: boolean;
};

export function PrayerItem({
  activityType,
  date,
  isDisabled,
  onLog,
  time,
  isNext,
}: PrayerItemProps) {
  const {t} = useTranslation();
  const item = useChecklistItem(activityType, date);
  const name = getActivityName(activityType);
  const {coins} = item.totals;
  const isPending = item.pendingTotals.logCount > 0;
  const openCaption = time
    ? formatDate(time, 'time')
    : t('today.coinCount', {count: item.rule.coins});
  const caption = item.isComplete
    ? t('today.awardedCoins', {coins})
    : openCaption;
  const labelParts = [
    name,
    isPending ? t('today.pendingCoins', {coins}) : caption,
  ];
  if (isNext) {
    labelParts.push(t('today.nextPrayer'));
  }
  return (
    <View className="min-w-[20%] grow">
      <Pressable
        role="button"
        aria-label={labelParts.join(', ')}
        disabled={isDisabled || item.isComplete}
        onPress={() => onLog(activityType)}
        className="items-center gap-0.5 active:opacity-60">
        <View
          className={clsx('pb-1', isDisabled ? 'opacity-40' : 'opacity-100')}>
          <StatusDisc item={item} size={48} isHighlighted={isNext}>
            <Icon
              glyph={getActivityIcon(activityType.code).glyph}
              size={24}
              color={isNext ? 'link' : 'foreground'}
            />
          </StatusDisc>
        </View>
        <AppText variant="captionStrong">{name}</AppText>
        <View className="flex-row items-center gap-0.5">
          {isPending && <Icon glyph={Clock} size={12} color="accentText" />}
          <AppText variant="caption" color={isPending ? 'accentText' : 'muted'}>
            {caption}
          </AppText>
        </View>
      </Pressable>
      <UndoButton
        activityName={name}
        logs={item.countedLogs}
        className="-mb-4 -mt-2"
      />
    </View>
  );
}
