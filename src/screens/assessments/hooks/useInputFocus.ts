import type {FlashListRef} from '@shopify/flash-list';
import {useCallback, useRef, useState} from 'react';
import {Keyboard, type TextInput} from 'react-native';
import type {Schemas} from '../../../services/apiTypes';

export type InputFocus = {
  /** The mounted score inputs by student id. */
  inputs: Map<string, TextInput | null>;
  /** Dismisses the keyboard when `index` is past the last row. */
  focusRow: (index: number) => Promise<void>;
};

export function useInputFocus() {
  const listRef = useRef<FlashListRef<Schemas['ScoreRow']>>(null);
  const [inputs] = useState<InputFocus['inputs']>(() => new Map());

  const focusRow = useCallback(
    async (index: number) => {
      const row = listRef.current?.props.data?.[index];
      if (!row) {
        Keyboard.dismiss();
        return;
      }
      if (!inputs.has(row.id)) {
        await listRef.current?.scrollToIndex({index});
      }
      inputs.get(row.id)?.focus();
    },
    [inputs],
  );

  return {listRef, inputs, focusRow};
}
