import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type AccessibilityActionEvent} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {formatTimestamp} from '../../../i18n/dates';
import type {Schemas} from '../../../services/apiTypes';
import {ChartAxes} from './ChartAxes';
import {RateChange} from './RateChange';
import {RateChart} from './RateChart';

const TICKS_PER_HOUR = 4;

/** The large chart, with a read-out of the tick that is touched. */
export function RateHistory({coin}: {coin: Schemas['ClubRate']}) {
  const {t} = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const {ticks} = coin;
  const selectedTick =
    selectedIndex === undefined ? undefined : ticks[selectedIndex];
  const rate = selectedTick?.rate ?? coin.rate;
  const caption = selectedTick
    ? t('market.rateAt', {time: formatTimestamp(selectedTick.at)})
    : t('market.latestRate');

  function moveSelection({nativeEvent}: AccessibilityActionEvent) {
    const lastIndex = ticks.length - 1;
    const step =
      nativeEvent.actionName === 'increment' ? TICKS_PER_HOUR : -TICKS_PER_HOUR;
    setSelectedIndex(
      Math.min(Math.max((selectedIndex ?? lastIndex) + step, 0), lastIndex),
    );
  }

  return (
    <View className="gap-3">
      <View>
        <AppText variant="caption" color="heroMuted">
          {caption}
        </AppText>
        <View className="flex-row flex-wrap items-center gap-x-3">
          <AppText variant="display" color="white">
            {rate}
          </AppText>
          {(!selectedTick || selectedTick === ticks.at(-1)) && (
            <RateChange ticks={ticks} isOnHero />
          )}
        </View>
      </View>
      <View
        accessible
        role="slider"
        aria-label={t('market.chartLabel')}
        aria-valuetext={`${caption}, ${rate}`}
        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        onAccessibilityAction={moveSelection}>
        <ChartAxes coin={coin}>
          <RateChart
            ticks={ticks}
            height={180}
            color="accent"
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
          />
        </ChartAxes>
      </View>
      <AppText variant="caption" color="heroMuted" className="text-center">
        {t(ticks.length > 1 ? 'market.chartHint' : 'market.chartEmpty')}
      </AppText>
    </View>
  );
}
