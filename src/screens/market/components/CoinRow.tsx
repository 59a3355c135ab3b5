import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {CoinIcon} from '../../../components/coins/CoinIcon';
import {getRateChange} from '../../../domain/rates';
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';
import {getClubName} from '../../../i18n/clubs';
import type {Schemas} from '../../../services/apiTypes';
import {CoinLink} from './CoinLink';
import {RateChange, trendStyles} from './RateChange';
import {RateChart} from './RateChart';

export function CoinRow({coin}: {coin: Schemas['ClubRate']}) {
  const isNarrow = useIsNarrowLayout();
  const {color} = trendStyles[getRateChange(coin.ticks).trend];
  const clubName = (
    <AppText variant="caption" color="muted">
      {getClubName(coin.clubId)}
    </AppText>
  );
  return (
    <CoinLink
      coin={coin}
      className="min-h-[72px] flex-row items-center gap-2.5 py-2.5">
      <CoinIcon clubId={coin.clubId} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center">
          <View className={isNarrow ? 'grow' : 'flex-1'}>
            <AppText variant="label">{coin.coinSymbol}</AppText>
            {!isNarrow && clubName}
          </View>
          <View className="w-[72px]">
            <RateChart
              ticks={coin.ticks}
              height={36}
              color={color}
              isSparkline
            />
          </View>
          <View className="min-w-14 items-end">
            <AppText variant="label">{coin.rate}</AppText>
            <RateChange ticks={coin.ticks} />
          </View>
        </View>
        {isNarrow && clubName}
      </View>
    </CoinLink>
  );
}
