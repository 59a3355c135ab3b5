import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';

/** Returns a ref for a list that scrolls to its first row whenever `search` changes. */
export function useScrollReset<Item>(search: string) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [search]);
  return listRef;
}
