import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {ActivityIcon} from '../../../components/activities/ActivityIcon';
import {AppText} from '../../../components/base/AppText';
import {Icon} from '../../../components/base/Icon';
import {ProgressBar} from '../../../components/base/ProgressBar';
import {Tag} from '../../../components/base/Tag';
import {Add, Lock} from '../../../constants/icons';
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';
import {getActivityName} from '../../../i18n/activities';
import {describeItem} from '../describeItem';
import {useChecklistItem} from '../hooks/useChecklistItem';
import type {ChecklistItemProps} from '../types';
import {ItemNotices} from './ItemNotices';
import {StatusDisc} from './StatusDisc';
import {UndoButton} from './UndoButton';

export function ActivityRow({
  activityType,
  date,
  isDisabled,
  onLog,
}: ChecklistItemProps) {
  const {t} = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const item = useChecklistItem(activityType, date);
  const {rule, totals, pendingTotals} = item;
  const name = getActivityName(activityType);
  const {progress, coins} = describeItem(activityType.code, item);
  const pendingLabel =
    pendingTotals.logCount > 0
      ? t('today.pendingCoins', {coins: pendingTotals.coins})
      : null;
  const subtitle = [progress, pendingLabel ? null : coins]
    .filter(Boolean)
    .join(' · ');
  const pressProps = {
    disabled: isDisabled || item.isComplete,
    onPress: () => onLog(activityType),
  };
  return (
    <View>
      <View className="flex-row items-center">
        <Pressable
          role="button"
          aria-label={[name, subtitle, pendingLabel].filter(Boolean).join(', ')}
          className="min-h-[68px] flex-1 flex-row items-center gap-3 py-2 active:opacity-60"
          {...pressProps}>
          <ActivityIcon
            typeCode={activityType.code}
            size={isNarrow ? 32 : 44}
          />
          <View className="flex-1">
            <AppText variant="label">{name}</AppText>
            <View className="min-h-6 flex-row flex-wrap items-center gap-x-1.5">
              {subtitle ? (
                <AppText
                  variant="caption"
                  color="muted"
                  className="shrink py-0.5">
                  {subtitle}
                </AppText>
              ) : null}
              {pendingLabel && <Tag tone="accent" label={pendingLabel} />}
            </View>
            {rule.maxCoinsPerDay !== null && (
              <ProgressBar
                label={coins}
                value={totals.coins}
                max={rule.maxCoinsPerDay}
              />
            )}
          </View>
        </Pressable>
        {!isNarrow && (
          <UndoButton activityName={name} logs={item.countedLogs} />
        )}
        {/* The disc keeps its position, so that a repeated tap never lands on Undo. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="py-3 ps-2 active:opacity-60"
          {...pressProps}>
          <StatusDisc item={item} size={44}>
            {isDisabled ? (
              <Icon glyph={Lock} size={18} color="muted" />
            ) : (
              <Icon glyph={Add} variant="Linear" size={24} />
            )}
          </StatusDisc>
        </Pressable>
      </View>
      {isNarrow && (
        <UndoButton
          activityName={name}
          logs={item.countedLogs}
          className="-mt-3 ms-9 self-start px-2"
        />
      )}
      <ItemNotices
        activityType={activityType}
        date={date}
        className={isNarrow ? 'pb-3 ps-11' : 'pb-3 ps-14'}
      />
    </View>
  );
}
