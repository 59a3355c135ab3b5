import {clsx} from 'clsx';
import {ActivityIndicator, Pressable} from 'react-native';
import type {IconGlyph} from '../../constants/icons';
import {useTheme} from '../../hooks/useTheme';
import {Icon} from './Icon';

const variants = {
  tonal: {background: 'bg-inset', color: 'foreground'},
  accent: {background: 'bg-accent', color: 'ink'},
  plain: {background: 'bg-transparent', color: 'muted'},
  destructive: {background: 'bg-errorTint', color: 'error'},
} as const;

type IconButtonProps = {
  icon: IconGlyph;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  isDisabled?: boolean;
  isLoading?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'tonal',
  isDisabled = false,
  isLoading = false,
}: IconButtonProps) {
  const {colors} = useTheme();
  const {background, color} = variants[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        isDisabled
          ? 'opacity-40 active:opacity-40'
          : 'opacity-100 active:opacity-60',
        background,
      )}>
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon glyph={icon} variant="Linear" size={22} color={color} />
      )}
    </Pressable>
  );
}
