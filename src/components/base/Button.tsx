import {clsx} from 'clsx';
import {ActivityIndicator, Pressable} from 'react-native';
import type {IconGlyph} from '../../constants/icons';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from './AppText';
import {Icon} from './Icon';

const variants = {
  filled: {background: 'bg-primary', color: 'onPrimary'},
  accent: {background: 'bg-accent', color: 'ink'},
  /** The secondary action on a card or a sheet. */
  tonal: {background: 'bg-inset', color: 'foreground'},
  /** The secondary action directly on the page. */
  surface: {background: 'bg-card', color: 'foreground'},
  text: {background: 'bg-transparent', color: 'link'},
  destructive: {background: 'bg-errorTint', color: 'error'},
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: IconGlyph;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers when the label needs context. */
  accessibilityLabel?: string;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  className,
}: ButtonProps) {
  const {colors} = useTheme();
  const color = isDisabled ? 'muted' : variants[variant].color;
  const background =
    isDisabled && variant !== 'text'
      ? 'bg-divider'
      : variants[variant].background;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70',
        isCompact ? 'min-h-11 min-w-11 px-3' : 'min-h-[52px] px-5',
        background,
        className,
      )}>
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon glyph={icon} variant="Linear" color={color} />
      )}
      <AppText variant="label" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
