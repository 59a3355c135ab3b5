import {useWindowDimensions, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {AppText} from '../../../components/base/AppText';
import {fixedColors} from '../../../constants/theme';
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';

const SIZE = 96;
const NARROW_SIZE = 72;
const MAX_SCALE = 1.75;
const STROKE_WIDTH = 10;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const circleProps = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

export function PercentageRing({percentage}: {percentage: number}) {
  const isNarrow = useIsNarrowLayout();
  const {fontScale} = useWindowDimensions();
  const size = (isNarrow ? NARROW_SIZE : SIZE) * Math.min(fontScale, MAX_SCALE);
  return (
    <View
      className="items-center justify-center"
      style={{width: size, height: size}}>
      <View aria-hidden className="absolute inset-0">
        <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
          <Circle
            {...circleProps}
            stroke={fixedColors.white}
            strokeOpacity={0.18}
          />
          {percentage > 0 && (
            <Circle
              {...circleProps}
              stroke={fixedColors.accent}
              strokeLinecap="round"
              strokeDasharray={[
                (CIRCUMFERENCE * percentage) / 100,
                CIRCUMFERENCE,
              ]}
              transform={`rotate(-90 ${CENTER} ${CENTER})`}
            />
          )}
        </Svg>
      </View>
      <AppText
        variant={isNarrow ? 'heading' : 'title'}
        color="white"
        maxFontSizeMultiplier={MAX_SCALE}>{`${percentage}%`}</AppText>
    </View>
  );
}
