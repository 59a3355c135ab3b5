import {clsx} from 'clsx';
import {Pressable, View} from 'react-native';
import {ArrowDown2} from '../../constants/icons';
import {AppText} from './AppText';
import {Icon} from './Icon';

type ChipProps = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Shows a caret, for a chip that opens a list of options. */
  hasMenu?: boolean;
  accessibilityLabel?: string;
  className?: string;
};

export function Chip({
  label,
  onPress,
  isSelected = false,
  isDisabled = false,
  hasMenu = false,
  accessibilityLabel = label,
  className,
}: ChipProps) {
  const color = isSelected ? 'ink' : 'foreground';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'min-w-11 py-1',
        isDisabled
          ? 'opacity-40 active:opacity-40'
          : 'opacity-100 active:opacity-60',
        className,
      )}>
      <View
        className={clsx(
          'min-h-9 flex-row items-center justify-center gap-1 rounded-full border px-3.5 py-1',
          isSelected ? 'border-accent bg-accent' : 'border-divider bg-card',
        )}>
        <AppText
          variant={isSelected ? 'label' : 'body'}
          color={color}
          numberOfLines={1}
          className="max-w-60 shrink">
          {label}
        </AppText>
        {hasMenu && <Icon glyph={ArrowDown2} size={14} color={color} />}
      </View>
    </Pressable>
  );
}
