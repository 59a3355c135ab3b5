import {clsx} from 'clsx';
import {Pressable, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useTheme} from '../../hooks/useTheme';

const THUMB_TRAVEL = 20;

type ToggleProps = {
  /** Read by screen readers. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
};

export function Toggle({
  label,
  isOn,
  onChange,
  isDisabled = false,
}: ToggleProps) {
  const {isRtl} = useTheme();
  const onOffset = isRtl ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(isOn ? onOffset : 0, {duration: 160})}],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className={clsx(
        'h-11 justify-center',
        isDisabled
          ? 'opacity-40 active:opacity-40'
          : 'opacity-100 active:opacity-70',
      )}>
      <View
        className={clsx(
          'w-[50px] flex-row rounded-full p-[3px]',
          isOn ? 'bg-accentStrong' : 'bg-outline',
        )}>
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-white" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
