import {memo, useId, useState} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {fixedColors} from '../constants/theme';
import {useTheme} from '../hooks/useTheme';

/** Each star is [x in percent, y in percent, radius, opacity]. The first 8 avoid a card's text. */
const stars = [
  [66, 22, 1.2, 0.7],
  [93, 17, 1.3, 0.6],
  [62, 6, 1.1, 0.4],
  [74, 38, 1, 0.5],
  [97, 44, 0.9, 0.6],
  [83, 7, 1, 0.7],
  [72, 13, 0.9, 0.6],
  [52, 5, 0.9, 0.5],
  [6, 6, 1.2, 0.5],
  [32, 5, 1.4, 0.7],
  [44, 9, 0.8, 0.5],
  [19, 12, 0.9, 0.4],
  [3, 30, 1, 0.7],
  [27, 22, 1.4, 0.5],
  [36, 31, 0.9, 0.4],
  [12, 46, 1.3, 0.6],
  [88, 58, 1.2, 0.4],
  [22, 57, 0.8, 0.4],
  [70, 54, 1.3, 0.7],
  [5, 64, 0.9, 0.5],
  [95, 76, 1, 0.4],
] as const;

/** The hero gradient, filling its parent. `starCount` defaults to every star. */
export const NightSky = memo(function NightSkyView({
  starCount,
}: {
  starCount?: number;
}) {
  const gradientId = useId();
  const {isRtl} = useTheme();
  // react-native-svg keeps a percentage-sized shape at its first size, so a resize remounts the Svg.
  const [sizeKey, setSizeKey] = useState('');
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-0"
      onLayout={({nativeEvent: {layout}}) =>
        setSizeKey(`${layout.width}x${layout.height}`)
      }>
      <Svg key={sizeKey} width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor={fixedColors.heroStart} />
            <Stop offset={0.6} stopColor={fixedColors.heroMiddle} />
            <Stop offset={1} stopColor={fixedColors.heroEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        {stars.slice(0, starCount).map(([x, y, radius, opacity]) => (
          <Circle
            key={x}
            cx={`${isRtl ? 100 - x : x}%`}
            cy={`${y}%`}
            r={radius}
            fill={fixedColors.white}
            opacity={opacity}
          />
        ))}
      </Svg>
    </View>
  );
});
