import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Eye, EyeSlash, type IconGlyph} from '../../constants/icons';
import {AppTextInput, type AppTextInputProps} from './AppTextInput';
import {FieldFrame, type FieldProps} from './FieldFrame';
import {Icon} from '../base/Icon';
import {IconButton} from '../base/IconButton';

export type TextFieldProps = AppTextInputProps &
  FieldProps & {icon?: IconGlyph};

export function TextField({
  label,
  error,
  hint,
  icon,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint} isFocused={isFocused}>
      {icon && <Icon glyph={icon} variant="Linear" color="muted" />}
      <AppTextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        secureTextEntry={secureTextEntry && !isRevealed}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={styles.input}
        {...inputProps}
      />
      {secureTextEntry && (
        <View className="-me-2.5">
          <IconButton
            variant="plain"
            icon={isRevealed ? EyeSlash : Eye}
            label={t(
              isRevealed ? 'common.hidePassword' : 'common.showPassword',
            )}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        </View>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {flex: 1, minHeight: 48, paddingVertical: 12},
});
