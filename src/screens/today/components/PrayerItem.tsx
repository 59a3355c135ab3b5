import clsx from 'clsx';
import {useTranslation} from 'react-i18next';
import {Pressable, useWindowDimensions, View} from 'react-native';

import {AppText} from '../../../components/base/AppText';
import {Icon} from '../../../components/base/Icon';
import {getActivityIcon} from '../../../constants/activityIcons';
import {Clock, Coin, type IconGlyph} from '../../../constants/icons';
import type {ChecklistItem} from '../../../domain/checklist';
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';
import {i18n} from '../../../i18n';
import {getActivityName} from '../../../i18n/activities';
import {formatDate} from '../../../i18n/dates';
import {useChecklistItem} from '../hooks/useChecklistItem';
import type {ChecklistItemProps} from '../types';
import {StatusDisc} from './StatusDisc';
import {UndoButton} from './UndoButton';

const MAX_SINGLE_ROW_FONT_SCALE = 1.15;

type Caption = {text: string; spokenText?: string; icon?: IconGlyph};

function getCaption(
  {rule, totals: {coins}, pendingTotals, isComplete}: ChecklistItem,
  time: Date | undefined,
  isNarrow: boolean,
): Caption {
  const awardText = i18n.t('today.awardedCoins', {coins});
  if (pendingTotals.logCount > 0) {
    return {
      text: awardText,
      spokenText: i18n.t('today.pendingCoins', {coins}),
      icon: Clock,
    };
  }
  if (isComplete) {
    return {text: awardText};
  }
  if (time) {
    return {text: formatDate(time, 'time')};
  }
  const valueText = i18n.t('today.coinCount', {count: rule.coins});
  return isNarrow
    ? {text: String(rule.coins), spokenText: valueText, icon: Coin}
    : {text: valueText};
}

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
  const {fontScale} = useWindowDimensions();
  const isNarrow = useIsNarrowLayout();
  const item = useChecklistItem(activityType, date);
  const name = getActivityName(activityType);
  const caption = getCaption(item, time, isNarrow);
  const captionColor = item.isComplete ? 'accentText' : 'muted';
  const labelParts = [name, caption.spokenText ?? caption.text];
  if (isNext) {
    labelParts.push(t('today.nextPrayer'));
  }
  return (
    <View
      className={
        fontScale > MAX_SINGLE_ROW_FONT_SCALE
          ? 'min-w-[33%]'
          : 'min-w-[19%] grow'
      }>
      <Pressable
        role="button"
        aria-label={labelParts.join(', ')}
        disabled={isDisabled || item.isComplete}
        onPress={() => onLog(activityType)}
        className="items-center gap-0.5 active:opacity-60">
        <View
          className={clsx('pb-1', isDisabled ? 'opacity-40' : 'opacity-100')}>
          <StatusDisc
            item={item}
            size={isNarrow ? 44 : 48}
            isHighlighted={isNext}>
            <Icon
              glyph={getActivityIcon(activityType.code).glyph}
              size={24}
              color={isNext ? 'link' : 'foreground'}
            />
          </StatusDisc>
        </View>
        <AppText variant="captionStrong">{name}</AppText>
        <View className="flex-row items-center gap-0.5">
          {caption.icon && (
            <Icon glyph={caption.icon} size={12} color={captionColor} />
          )}
          <AppText variant="caption" color={captionColor}>
            {caption.text}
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
