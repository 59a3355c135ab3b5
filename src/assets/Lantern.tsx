import {useId} from 'react';
import {View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import {fixedColors} from '../constants/theme';

const palette = {
  brass: '#e6c06b',
  shade: '#b49654',
  glass: '#fedc91',
  light: '#fff1d5',
  flame: '#ff9134',
};

const VIEW_BOX_SIZE = 120;

type LanternProps = {
  /** Width and height of the square that holds the lantern and its glow. */
  size: number;
  /** Length of the cord above that square. */
  cordLength?: number;
};

export function Lantern({size, cordLength = 0}: LanternProps) {
  const glowId = useId();
  const top = (-cordLength * VIEW_BOX_SIZE) / size;
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size + cordLength}
        viewBox={`0 ${top} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE - top}`}>
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset={0} stopColor={fixedColors.gold} stopOpacity={0.6} />
            <Stop
              offset={0.6}
              stopColor={fixedColors.gold}
              stopOpacity={0.18}
            />
            <Stop offset={1} stopColor={fixedColors.gold} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={60} cy={62} r={58} fill={`url(#${glowId})`} />
        <Path d={`M60 ${top}V5`} stroke={palette.brass} strokeWidth={1.4} />
        <Circle
          cx={60}
          cy={9}
          r={4.2}
          fill="none"
          stroke={palette.brass}
          strokeWidth={2}
        />
        <Path
          d="M60 13C57 22 43 22 43 35H77C77 22 63 22 60 13Z"
          fill={palette.brass}
        />
        <Path d="M39.5 38H80.5L75 87H45Z" fill={palette.shade} />
        <Path
          d="M60 44C56 48 52 51 52 57V82H68V57C68 51 64 48 60 44Z"
          fill={palette.light}
        />
        <Path
          d="M46 45.5Q43 50 43.5 55L47 82H49.5V55Q49.5 50 46 45.5ZM74 45.5Q77 50 76.5 55L73 82H70.5V55Q70.5 50 74 45.5Z"
          fill={palette.glass}
        />
        <Path
          d="M60 62C58 66 55.7 69 55.7 72.5A4.3 4.3 0 0 0 64.3 72.5C64.3 69 62 66 60 62Z"
          fill={palette.flame}
        />
        <Path d="M50.5 90H69.5L75.5 100H44.5Z" fill={palette.brass} />
        <Rect
          x={37}
          y={34}
          width={46}
          height={5}
          rx={2.5}
          fill={fixedColors.gold}
        />
        <Rect
          x={42}
          y={86}
          width={36}
          height={4.6}
          rx={2.3}
          fill={fixedColors.gold}
        />
      </Svg>
    </View>
  );
}
