import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import Animated, {LinearTransition} from 'react-native-reanimated';
import type {Segment} from '../../../domain/boards';
import {useBottomInset} from '../../../hooks/useBottomInset';
import {useRefreshControl} from '../../../hooks/useRefreshControl';
import type {Schemas} from '../../../services/apiTypes';
import {BoardRow} from './BoardRow';

type BoardListProps = PropsWithChildren<{
  rows: Schemas['BoardRow'][];
  segment: Segment;
  ownId: string | undefined;
  /** The height of the pinned row, which the list scrolls clear of. */
  coveredHeight: number;
  onRefresh: () => Promise<unknown>;
}>;

/** `children` scroll above the rows. A FlatList keeps each row's view, so that it can slide. */
export function BoardList({
  rows,
  segment,
  ownId,
  coveredHeight,
  onRefresh,
  children,
}: BoardListProps) {
  const paddingBottom = useBottomInset() + coveredHeight;
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <Animated.FlatList
      data={rows}
      keyExtractor={row => row.id}
      renderItem={({item, index}) => (
        <BoardRow
          row={item}
          segment={segment}
          isOwn={item.id === ownId}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        />
      )}
      itemLayoutAnimation={LinearTransition}
      ListHeaderComponent={
        <View className="gap-2 px-5 pb-3 pt-2.5">{children}</View>
      }
      refreshControl={refreshControl}
      contentContainerStyle={{paddingBottom}}
    />
  );
}
