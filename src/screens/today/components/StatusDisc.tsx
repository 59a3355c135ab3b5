import clsx from 'clsx';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

import {Icon} from '../../../components/base/Icon';
import {TickCircle} from '../../../constants/icons';
import type {ChecklistItem} from '../../../domain/checklist';
import {useLastChange} from '../hooks/useLastChange';
import {FloatingCoins} from './FloatingCoins';
import {SpringOnIncrease} from './SpringOnIncrease';

type StatusDiscProps = PropsWithChildren<{
  item: ChecklistItem;
  size: number;
  isHighlighted?: boolean;
}>;

/** Shows `children` until `item` is complete, then a tick. Animates each new log. */
export function StatusDisc({
  item,
  size,
  isHighlighted = false,
  children,
}: StatusDiscProps) {
  const {coins, logCount} = item.totals;
  const coinChange = useLastChange(coins);
  const isPending = item.pendingTotals.logCount > 0;
  const completeClasses = isPending
    ? 'border-dashed border-accentStrong bg-accentTint'
    : 'border-solid border-accent bg-accent';
  const openClasses = [
    'border-solid bg-inset',
    isHighlighted ? 'border-focus' : 'border-inset',
  ];
  return (
    <View>
      <SpringOnIncrease value={logCount}>
        <View
          className={clsx(
            'items-center justify-center rounded-full border-2',
            item.isComplete ? completeClasses : openClasses,
          )}
          style={{width: size, height: size}}>
          {item.isComplete ? (
            <Icon
              glyph={TickCircle}
              size={24}
              color={isPending ? 'accentText' : 'ink'}
            />
          ) : (
            children
          )}
        </View>
      </SpringOnIncrease>
      {coinChange > 0 && <FloatingCoins key={coins} coins={coinChange} />}
    </View>
  );
}
