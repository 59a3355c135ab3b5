import {useEffect, type PropsWithChildren} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import {useLastChange} from '../hooks/useLastChange';

/** Scales `children` with a spring each time `value` increases. */
export function SpringOnIncrease({
  value,
  children,
}: PropsWithChildren<{value: number}>) {
  const hasIncreased = useLastChange(value) > 0;
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  useEffect(() => {
    if (hasIncreased) {
      scale.set(
        withSequence(
          withTiming(0.78, {duration: 70}),
          withSpring(1, {mass: 1, damping: 9, stiffness: 320}),
        ),
      );
    }
  }, [value, hasIncreased, scale]);

  return <Animated.View style={scaleStyle}>{children}</Animated.View>;
}
