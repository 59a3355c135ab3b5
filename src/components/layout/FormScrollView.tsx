import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useBottomInset} from '../../hooks/useBottomInset';

/** Space between the caret and the keyboard, enough for the field's error. */
const KEYBOARD_OFFSET = 56;

type FormScrollViewProps = PropsWithChildren<{
  /** The form's buttons, at the bottom of the screen or after the last field. */
  footer?: ReactNode;
}>;

/** Page content that keeps the focused field above the keyboard. */
export function FormScrollView({footer, children}: FormScrollViewProps) {
  const paddingBottom = useBottomInset();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, {paddingBottom}]}>
      <View className="grow gap-3 px-5 py-3.5">{children}</View>
      <View className="gap-3 px-5">{footer}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});
