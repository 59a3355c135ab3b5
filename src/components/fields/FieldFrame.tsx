import {clsx} from 'clsx';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {AppText} from '../base/AppText';

export type FieldProps = {
  label: string;
  /** Translated text, which replaces `hint`. */
  error?: string;
  hint?: string;
};

type FieldFrameProps = PropsWithChildren<FieldProps & {isFocused?: boolean}>;

/** A label, a bordered box, and a line that is reserved so that an error shifts nothing. */
export function FieldFrame({
  label,
  error,
  hint,
  isFocused = false,
  children,
}: FieldFrameProps) {
  useAnnouncement(error);
  const validBorder = isFocused ? 'border-focus' : 'border-outline';
  return (
    <View className="gap-1">
      <AppText aria-hidden variant="label" className="mb-0.5">
        {label}
      </AppText>
      <View
        className={clsx(
          'min-h-[50px] flex-row items-center gap-2.5 rounded-2xl border bg-card px-3.5',
          error ? 'border-error' : validBorder,
        )}>
        {children}
      </View>
      <AppText
        aria-live="polite"
        variant="caption"
        color={error ? 'error' : 'muted'}>
        {error || hint || '\u00a0'}
      </AppText>
    </View>
  );
}
