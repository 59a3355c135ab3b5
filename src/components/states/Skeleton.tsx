import {clsx} from 'clsx';
import {useEffect, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {RowGroup} from '../lists/RowGroup';

/** Pulses its SkeletonBlock and SkeletonRows children, and announces that content is loading. */
export function Skeleton({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.6, {duration: 800}), -1, true)),
    [opacity],
  );
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      aria-busy
      style={pulseStyle}>
      <View className="gap-3">{children}</View>
    </Animated.View>
  );
}

/** `className` sets the size and the radius. */
export function SkeletonBlock({className}: {className: string}) {
  return <View className={clsx('bg-divider', className)} />;
}

export function SkeletonRows({rowCount = 7}: {rowCount?: number}) {
  return (
    <RowGroup>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} className="h-16 flex-row items-center gap-3">
          <SkeletonBlock className="h-10 w-10 rounded-full" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-3 w-1/2 rounded-full" />
            <SkeletonBlock className="h-2.5 w-3/4 rounded-full" />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
