import type {PropsWithChildren} from 'react';
import {ScrollView} from 'react-native';

/** A row of chips that scrolls through the page gutters. */
export function ChipRow({children}: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
      contentContainerClassName="grow gap-2 px-5">
      {children}
    </ScrollView>
  );
}
