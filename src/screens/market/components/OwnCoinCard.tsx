import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {CoinIcon} from '../../../components/coins/CoinIcon';
import {HeroCard} from '../../../components/base/HeroCard';
import {Tag} from '../../../components/base/Tag';
import {getClubName} from '../../../i18n/clubs';
import type {Schemas} from '../../../services/apiTypes';
import {CoinLink} from './CoinLink';
import {ExchangeBar} from './ExchangeBar';
import {RateChange} from './RateChange';
import {RateChart} from './RateChart';

type OwnCoinCardProps = {
  coin: Schemas['ClubRate'];
  market: Schemas['MarketRates'];
};

export function OwnCoinCard({coin, market}: OwnCoinCardProps) {
  const {t} = useTranslation();
  return (
    <HeroCard className="gap-2 p-[18px]">
      <CoinLink coin={coin} className="gap-2">
        <View className="flex-row items-center gap-3">
          <CoinIcon clubId={coin.clubId} />
          <View className="flex-1">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <AppText variant="label" color="white">
                {coin.coinSymbol}
              </AppText>
              <Tag tone="hero" label={t('market.yourClub')} />
            </View>
            <AppText variant="caption" color="heroMuted">
              {getClubName(coin.clubId)}
            </AppText>
          </View>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-3">
          <AppText variant="display" color="white">
            {coin.rate}
          </AppText>
          <RateChange ticks={coin.ticks} isOnHero />
        </View>
        <RateChart ticks={coin.ticks} height={80} color="accent" />
      </CoinLink>
      <ExchangeBar coin={coin} market={market} />
    </HeroCard>
  );
}
