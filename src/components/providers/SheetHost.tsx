import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useSheetStore} from '../../store/sheetStore';

/** Draws sheets over `children`, which it hides meanwhile from TalkBack. */
export function SheetHost({children}: PropsWithChildren) {
  const hasOpenSheet = useSheetStore(state => state.openCount > 0);
  return (
    <BottomSheetModalProvider>
      <View
        className="flex-1"
        collapsable={false}
        importantForAccessibility={
          hasOpenSheet ? 'no-hide-descendants' : 'auto'
        }>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}
