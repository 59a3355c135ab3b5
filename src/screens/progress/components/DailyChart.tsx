import {clsx} from 'clsx';
import {useState} from 'react';
import {
  useWindowDimensions,
  View,
  type GestureResponderEvent,
} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {MAX_FONT_SCALE} from '../../../constants/typography';
import {listLabelledColumns} from '../../../domain/barChart';
import {useTheme} from '../../../hooks/useTheme';

/** Keeps the bars of the first days from filling the whole width. */
const MIN_COLUMN_COUNT = 10;
/** Fits two digits at a font scale of 1. */
const LABEL_WIDTH = 20;
const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

type DailyChartProps = {
  label: string;
  /** Describes `selectedDay` for screen readers. */
  valueText: string;
  /** Index 0 is day 1. */
  percentages: number[];
  selectedDay: number;
  onSelectDay: (day: number) => void;
};

/** One bar a day. The whole chart is the touch target, because 30 bars are too narrow to tap. */
export function DailyChart({
  label,
  valueText,
  percentages,
  selectedDay,
  onSelectDay,
}: DailyChartProps) {
  const {isRtl} = useTheme();
  const {fontScale} = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const columnCount = Math.max(percentages.length, MIN_COLUMN_COUNT);
  const columnWidth = width / columnCount;
  const labelWidth = LABEL_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const labelledDays = listLabelledColumns(
    columnCount,
    columnWidth,
    labelWidth,
  );

  function selectDay(day: number) {
    onSelectDay(Math.min(Math.max(day, 1), percentages.length));
  }

  function selectTouchedDay({nativeEvent: {locationX}}: GestureResponderEvent) {
    selectDay(Math.ceil((isRtl ? width - locationX : locationX) / columnWidth));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({nativeEvent}) =>
        selectDay(
          selectedDay + (nativeEvent.actionName === 'increment' ? 1 : -1),
        )
      }
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedDay}
      onResponderMove={selectTouchedDay}>
      {/* No child receives the touch, so `locationX` is relative to the chart. */}
      <View className="pointer-events-none flex-row">
        {Array.from({length: columnCount}, (_, index) => index + 1).map(day => (
          // A label shares its bar's column, so they stay aligned in any direction and text size.
          <View key={day} className="min-w-0 flex-1 items-center gap-1">
            <View className="h-24 w-3/4 justify-end overflow-hidden rounded-lg bg-inset">
              <View
                className={clsx(
                  'rounded-lg',
                  day === selectedDay ? 'bg-accent' : 'bg-focus',
                )}
                style={{height: `${percentages[day - 1] ?? 0}%`}}
              />
            </View>
            {labelledDays.includes(day) && (
              <View className="items-center" style={{width: labelWidth}}>
                <AppText
                  variant={day === selectedDay ? 'captionStrong' : 'caption'}
                  color={day === selectedDay ? 'foreground' : 'muted'}>
                  {day}
                </AppText>
              </View>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}
