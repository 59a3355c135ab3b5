import {useId, useMemo, useState} from 'react';
import {View, type GestureResponderEvent} from 'react-native';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import type {ColorName} from '../../../constants/theme';
import {
  buildAreaPath,
  buildLinePath,
  downsampleSeries,
  findNearestIndex,
  projectSamples,
} from '../../../domain/lineChart';
import type {RateTick} from '../../../domain/rates';
import {useTheme} from '../../../hooks/useTheme';

export const CHART_INSET = 6;
const OVERVIEW_BUCKET_COUNT = 10;

type RateChartProps = {
  ticks: readonly RateTick[];
  height: number;
  color: ColorName;
  /** Draws only the line, without the area and the marker. */
  isSparkline?: boolean;
  selectedIndex?: number;
  /** Makes the chart respond to touch and draw every tick instead of averages. */
  onSelect?: (index: number) => void;
};

export function RateChart({
  ticks,
  height,
  color,
  isSparkline = false,
  selectedIndex,
  onSelect,
}: RateChartProps) {
  const {colors} = useTheme();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const isInteractive = onSelect !== undefined;
  const {points, linePath, areaPath} = useMemo(() => {
    const frame = {width, height, inset: CHART_INSET};
    const samples = ticks.map(({at, rate}) => ({
      time: Date.parse(at),
      value: Number(rate),
    }));
    const projected = projectSamples(
      isInteractive
        ? samples
        : downsampleSeries(samples, OVERVIEW_BUCKET_COUNT),
      frame,
    );
    const line = buildLinePath(projected, frame);
    return {
      points: projected,
      linePath: line,
      areaPath: buildAreaPath(line, frame),
    };
  }, [ticks, width, height, isInteractive]);
  const marker = isSparkline ? undefined : points.at(selectedIndex ?? -1);

  function selectTouchedTick({nativeEvent}: GestureResponderEvent) {
    onSelect?.(findNearestIndex(points, nativeEvent.locationX));
  }

  return (
    <View
      testID="rate-chart"
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => isInteractive}
      onResponderGrant={selectTouchedTick}
      onResponderMove={selectTouchedTick}>
      <View aria-hidden className="pointer-events-none" style={{height}}>
        {width > 0 && (
          <Svg width="100%" height={height}>
            <Defs>
              <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
                <Stop offset={0} stopColor={colors[color]} stopOpacity={0.35} />
                <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            {!isSparkline && <Path d={areaPath} fill={`url(#${gradientId})`} />}
            <Path
              d={linePath}
              fill="none"
              stroke={colors[color]}
              strokeWidth={isSparkline ? 1.5 : 2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            {marker && selectedIndex !== undefined && (
              <Line
                x1={marker.x}
                x2={marker.x}
                y1={0}
                y2={height}
                stroke={colors.white}
                strokeOpacity={0.6}
                strokeDasharray="3 4"
              />
            )}
            {marker && (
              <Circle
                cx={marker.x}
                cy={marker.y}
                r={4.5}
                fill={colors[color]}
              />
            )}
          </Svg>
        )}
      </View>
    </View>
  );
}
