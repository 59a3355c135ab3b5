import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {useContext, type ComponentType, type Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {MAX_FONT_SCALE, type TextVariant} from '../../constants/typography';
import {useTextStyle} from '../../hooks/useTextStyle';
import {useTheme} from '../../hooks/useTheme';
import {IsInSheetContext} from '../sheets/Sheet';

type InputProps = Omit<TextInputProps, 'className'> & {ref?: Ref<TextInput>};

export type AppTextInputProps = InputProps & {variant?: TextVariant};

// The sheet rises with the keyboard only for its own input, whose ref is a TextInput too.
const SheetTextInput = BottomSheetTextInput as ComponentType<InputProps>;

/** A themed input without a frame. Its layout comes from `style`. */
export function AppTextInput({
  variant = 'body',
  style,
  ...inputProps
}: AppTextInputProps) {
  const {colors, isRtl} = useTheme();
  const {color, fontFamily, fontSize} = useTextStyle(variant, 'foreground');
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
  return (
    <Input
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.muted}
      selectionColor={colors.focus}
      style={[
        styles.input,
        isRtl && styles.rtl,
        {color, fontFamily, fontSize},
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {minHeight: 44, minWidth: 0, padding: 0, includeFontPadding: false},
  // Unlike Text, TextInput does not mirror its alignment in a right-to-left layout.
  rtl: {textAlign: 'right'},
});
