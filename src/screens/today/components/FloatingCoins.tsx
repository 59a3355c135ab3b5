import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {AppText} from '../../../components/base/AppText';

const DURATION_MS = 1000;
const RISE_DISTANCE = 36;

/** A coin label that rises from its parent and fades out, once, when it is mounted. */
export function FloatingCoins({coins}: {coins: number}) {
  const {t} = useTranslation();
  const [isFinished, setIsFinished] = useState(false);
  const progress = useSharedValue(0);
  const riseStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.15, 0.85, 1], [0, 1, 1, 0]),
    transform: [{translateY: -RISE_DISTANCE * progress.get()}],
  }));

  useEffect(() => {
    progress.set(
      withTiming(1, {duration: DURATION_MS, easing: Easing.out(Easing.quad)}),
    );
    const timer = setTimeout(() => setIsFinished(true), DURATION_MS);
    return () => clearTimeout(timer);
  }, [progress]);

  if (isFinished) {
    return null;
  }
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute -inset-x-6 top-0 items-center">
      <Animated.View style={riseStyle}>
        <View className="rounded-full bg-gold px-2.5 py-0.5">
          <AppText variant="label" color="ink">
            {t('today.awardedCoins', {coins})}
          </AppText>
        </View>
      </Animated.View>
    </View>
  );
}
