import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {getRateChange} from '../../../domain/rates';
import {getClubName} from '../../../i18n/clubs';
import type {Schemas} from '../../../services/apiTypes';
import {CoinIcon} from './CoinIcon';
import {CoinLink} from './CoinLink';
import {RateChange, trendStyles} from './RateChange';
import {RateChart} from './RateChart';

/** With less room for the name, the chart and the rate wrap to a second line. */
const MIN_NAME_WIDTH = 78;

export function CoinRow({coin}: {coin: Schemas['ClubRate']}) {
  const {fontScale} = useWindowDimensions();
  const {color} = trendStyles[getRateChange(coin.ticks).trend];
  return (
    <CoinLink
      coin={coin}
      className="min-h-[72px] flex-row items-center gap-2.5 py-2.5">
      <CoinIcon clubId={coin.clubId} />
      <View className="flex-1 flex-row flex-wrap items-center">
        <View
          className="grow-[4]"
          style={{flexBasis: MIN_NAME_WIDTH * fontScale}}>
          <AppText variant="label">{coin.coinSymbol}</AppText>
          <AppText variant="caption" color="muted">
            {getClubName(coin.clubId)}
          </AppText>
        </View>
        <View className="w-14 grow">
          <RateChart ticks={coin.ticks} height={36} color={color} isSparkline />
        </View>
        <View className="min-w-14 items-end">
          <AppText variant="label">{coin.rate}</AppText>
          <RateChange ticks={coin.ticks} />
        </View>
      </View>
    </CoinLink>
  );
}
