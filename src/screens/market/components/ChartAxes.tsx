import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {layoutDirections} from '../../../constants/theme';
import {FIXED_BAR_FONT_SCALE} from '../../../constants/typography';
import {listRateAxisLabels, listTimeAxisValues} from '../../../domain/rates';
import {formatDate} from '../../../i18n/dates';
import type {Schemas} from '../../../services/apiTypes';
import {CHART_INSET} from './RateChart';

function AxisLabels({labels}: {labels: string[]}) {
  return labels.map((label, index) => (
    <AppText
      key={index}
      variant="caption"
      color="heroMuted"
      maxFontSizeMultiplier={FIXED_BAR_FONT_SCALE}>
      {label}
    </AppText>
  ));
}

/** Grid lines and labels around the chart in `children`. */
export function ChartAxes({
  coin,
  children,
}: PropsWithChildren<{coin: Schemas['ClubRate']}>) {
  const rateLabels = listRateAxisLabels(coin);
  // SVG is not mirrored in a right-to-left layout, so its labels must not be either.
  return (
    <View className="flex-row gap-1" style={layoutDirections.ltr}>
      <View className="justify-between pb-[22px]">
        <AxisLabels labels={rateLabels} />
      </View>
      <View className="flex-1">
        <View>
          <View
            className="absolute inset-0 justify-between"
            style={styles.grid}>
            {rateLabels.map((_, index) => (
              <View key={index} className="h-px bg-white/15" />
            ))}
          </View>
          {children}
        </View>
        <View className="h-6 flex-row items-end justify-between">
          <AxisLabels
            labels={listTimeAxisValues(coin.ticks).map(time =>
              formatDate(time, 'time'),
            )}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {padding: CHART_INSET},
});
