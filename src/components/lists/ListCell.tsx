import {createContext, useContext, type Ref} from 'react';
import {View, type ViewProps} from 'react-native';

/** A ref, so that a row that was just removed still reads the list's latest length. */
export const ItemCountContext = createContext({current: 0});

type ListCellProps = ViewProps & {index: number; ref?: Ref<View>};

/** FlashList throws when a row reports its layout after the list has shrunk below `index`. */
export function ListCell({index, onLayout, ...viewProps}: ListCellProps) {
  const itemCountRef = useContext(ItemCountContext);
  return (
    <View
      {...viewProps}
      onLayout={event => {
        if (index < itemCountRef.current) {
          onLayout?.(event);
        }
      }}
    />
  );
}
