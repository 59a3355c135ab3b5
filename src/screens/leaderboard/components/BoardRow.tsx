import {clsx} from 'clsx';
import {memo} from 'react';
import {View} from 'react-native';
import {Divider} from '../../../components/base/Divider';
import type {Segment} from '../../../domain/boards';
import type {Schemas} from '../../../services/apiTypes';
import {useRowTexts} from '../hooks/useRowTexts';
import {RowAvatar} from './RowAvatar';
import {RowContent} from './RowContent';

type BoardRowProps = {
  row: Schemas['BoardRow'];
  segment: Segment;
  isOwn: boolean;
  isFirst: boolean;
  isLast: boolean;
};

export const BoardRow = memo(function BoardRowView({
  row,
  segment,
  isOwn,
  isFirst,
  isLast,
}: BoardRowProps) {
  const texts = useRowTexts(row, segment);
  return (
    <View
      className={clsx(
        'mx-5 border-x border-cardBorder bg-card px-1',
        isFirst && 'rounded-t-3xl border-t pt-1',
        isLast && 'rounded-b-3xl border-b pb-1',
      )}>
      {!isFirst && (
        <View className="px-3">
          <Divider />
        </View>
      )}
      <View
        testID={`board-row-${row.index}`}
        className={clsx(
          'rounded-[20px] pe-3 ps-2',
          isOwn ? 'bg-accentTint' : 'bg-card',
        )}>
        <RowContent
          rank={row.rank}
          avatar={<RowAvatar row={row} segment={segment} />}
          {...texts}
        />
      </View>
    </View>
  );
});
