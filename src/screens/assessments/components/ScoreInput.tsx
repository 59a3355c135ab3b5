import {useEffect, useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Platform,
  StyleSheet,
  useWindowDimensions,
  type TextInput,
} from 'react-native';
import {AppTextInput} from '../../../components/fields/AppTextInput';
import {useTheme} from '../../../hooks/useTheme';

/** Longer than a pause between two digits, so that the "2" of "21" is not saved. */
const AUTOSAVE_DELAY_MS = 2000;
const INPUT_WIDTH = 64;
const MAX_WIDTH_SCALE = 1.5;

type ScoreInputProps = {
  ref: Ref<TextInput>;
  label: string;
  draftText: string | undefined;
  savedScore: string | null;
  errorMessage: string | undefined;
  onChangeText: (text: string) => void;
  /** Called on Next, on blur, after a pause in typing and on unmount. Must be stable. */
  onCommit: () => void;
  onNext: () => void;
};

export function ScoreInput({
  ref,
  label,
  draftText,
  savedScore,
  errorMessage,
  onChangeText,
  onCommit,
  onNext,
}: ScoreInputProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  // Kept until blur, so that an autosave of "14," does not rewrite the input to "14".
  const [typedText, setTypedText] = useState<string>();

  useEffect(() => {
    if (typedText !== undefined) {
      const timer = setTimeout(onCommit, AUTOSAVE_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [onCommit, typedText]);

  // An input that unmounts while it has the focus gets no blur event.
  useEffect(() => onCommit, [onCommit]);

  const validBorderColor = isFocused ? colors.focus : colors.outline;
  return (
    <AppTextInput
      ref={ref}
      variant="label"
      aria-label={label}
      accessibilityHint={errorMessage}
      value={draftText ?? typedText ?? savedScore ?? ''}
      placeholder={isFocused ? undefined : '–'}
      inputMode="decimal"
      maxLength={8}
      // On Android, a centred single-line input keeps drags from scrolling the list.
      multiline={Platform.OS === 'android'}
      numberOfLines={1}
      selectTextOnFocus
      returnKeyType="next"
      // The iOS decimal pad has no return key, so React Native adds a toolbar with this button.
      inputAccessoryViewButtonLabel={t('assessments.grid.next')}
      submitBehavior="submit"
      onChangeText={text => {
        setTypedText(text);
        onChangeText(text);
      }}
      onSubmitEditing={() => {
        onCommit();
        onNext();
      }}
      onFocus={() => setIsFocused(true)}
      onBlur={() => {
        setIsFocused(false);
        setTypedText(undefined);
        onCommit();
      }}
      style={[
        styles.input,
        {
          width:
            INPUT_WIDTH * Math.min(Math.max(fontScale, 1), MAX_WIDTH_SCALE),
          borderColor: errorMessage ? colors.error : validBorderColor,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 46,
    borderWidth: 1,
    borderRadius: 16,
    textAlign: 'center',
    textAlignVertical: 'center',
  },
});
