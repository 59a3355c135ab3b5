import {clsx} from 'clsx';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {layoutDirections} from '../../../constants/theme';
import {normalizeDigits} from '../../../domain/numberInput';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {CODE_LENGTH} from '../../../validation/signIn';

type CodeFieldProps = {
  code: string;
  error?: string;
  onChange: (code: string) => void;
};

/** One invisible input over the digit boxes, so that paste and autofill work. */
export function CodeField({code, error, onChange}: CodeFieldProps) {
  const {t} = useTranslation();
  useAnnouncement(error);
  const restingBorder = error ? 'border-error' : 'border-outline';
  return (
    <View className="gap-2">
      <View>
        <View
          aria-hidden
          className="flex-row gap-2"
          style={layoutDirections.ltr}>
          {Array.from({length: CODE_LENGTH}, (_, index) => (
            <View
              key={index}
              className={clsx(
                'min-h-14 flex-1 items-center justify-center rounded-2xl',
                index === code.length
                  ? 'border-2 border-focus'
                  : `border ${restingBorder}`,
              )}>
              <AppText variant="title">{code[index]}</AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('signIn.code')}
          value={code}
          onChangeText={text =>
            onChange(
              normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH),
            )
          }
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <AppText
        aria-live="polite"
        variant="caption"
        color={error ? 'error' : 'muted'}>
        {error ?? t('signIn.codeHint')}
      </AppText>
    </View>
  );
}

// iOS delivers no touches to a view with an opacity of 0.01 or less.
const styles = StyleSheet.create({
  input: {opacity: 0.02, color: 'transparent'},
});
