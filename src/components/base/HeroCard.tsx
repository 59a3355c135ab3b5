import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {NightSky} from '../../assets/NightSky';

type HeroCardProps = PropsWithChildren<{
  starCount?: number;
  /** Replaces the content's default padding. */
  className?: string;
}>;

/** The gradient card. Text on it is `white` or `heroMuted`. */
export function HeroCard({
  starCount = 0,
  className = 'p-[18px]',
  children,
}: HeroCardProps) {
  return (
    <View className="overflow-hidden rounded-3xl bg-heroMiddle">
      <NightSky starCount={starCount} />
      <View className={className}>{children}</View>
    </View>
  );
}
