import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {clsx} from 'clsx';
import {useRef, type ReactElement, type ReactNode, type Ref} from 'react';
import {View} from 'react-native';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {Divider} from '../base/Divider';
import {ItemCountContext, ListCell} from './ListCell';
import {NextPageFooter, type PagedQuery} from './NextPageFooter';

type CardListProps<Item> = {
  ref?: Ref<FlashListRef<Item>>;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item, index: number) => ReactElement;
  /** Scrolls with the list, above the card. */
  header?: ReactNode;
  /** Shown instead of the card while `items` is empty. */
  placeholder?: ReactNode;
  /** An infinite query, whose next page loads near the end of the list. */
  pagedQuery?: PagedQuery;
  onRefresh?: () => Promise<unknown>;
} & Pick<
  FlashListProps<Item>,
  'drawDistance' | 'keyboardDismissMode' | 'renderScrollComponent'
>;

/** A virtualised page whose rows are drawn as one card. */
export function CardList<Item>({
  items,
  getKey,
  renderRow,
  header,
  placeholder,
  pagedQuery,
  onRefresh,
  ...listProps
}: CardListProps<Item>) {
  const paddingBottom = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const itemCountRef = useRef(0);
  itemCountRef.current = items.length;

  function loadNextPage() {
    if (pagedQuery?.hasNextPage && !pagedQuery.isFetchingNextPage) {
      pagedQuery.fetchNextPage();
    }
  }

  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList
        CellRendererComponent={ListCell}
        data={items}
        keyExtractor={getKey}
        renderItem={({item, index}) => (
          <View
            className={clsx(
              'mx-5 border-x border-cardBorder bg-card px-4',
              // The overlap hides the seam that a fractional row offset leaves.
              index === 0 ? 'rounded-t-3xl border-t pt-1' : '-mt-px pt-px',
              index === items.length - 1 && 'rounded-b-3xl border-b pb-1',
            )}>
            {index > 0 && <Divider />}
            {renderRow(item, index)}
          </View>
        )}
        ListHeaderComponent={
          <View className="gap-3 px-5 pt-3.5">
            {header}
            {/* Adds the gap under `header` only when `header` renders something. */}
            <View />
          </View>
        }
        ListEmptyComponent={<View className="px-5">{placeholder}</View>}
        ListFooterComponent={
          <View className="px-5 py-2">
            {pagedQuery && <NextPageFooter query={pagedQuery} />}
          </View>
        }
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{disabled: true}}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{paddingBottom}}
        {...listProps}
      />
    </ItemCountContext>
  );
}
