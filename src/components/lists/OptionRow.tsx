import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {TickCircle} from '../../constants/icons';
import {AppText} from '../base/AppText';
import {Icon} from '../base/Icon';

type OptionRowProps = {
  label: string;
  description?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
};

export function OptionRow({
  label,
  description,
  leading,
  isSelected,
  onPress,
}: OptionRowProps) {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="min-h-[52px] flex-row items-center gap-3 py-2 active:opacity-60">
      {leading}
      <View className="flex-1">
        <AppText variant={isSelected ? 'label' : 'body'}>{label}</AppText>
        {description ? (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        ) : null}
      </View>
      {isSelected ? (
        <Icon glyph={TickCircle} size={24} color="accentStrong" />
      ) : (
        <View className="m-0.5 h-5 w-5 rounded-full border-2 border-outline" />
      )}
    </Pressable>
  );
}
