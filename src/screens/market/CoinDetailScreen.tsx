import {useTranslation} from 'react-i18next';
import {Card} from '../../components/base/Card';
import {CoinIcon} from '../../components/coins/CoinIcon';
import {HeroCard} from '../../components/base/HeroCard';
import {QueryContent} from '../../components/states/QueryContent';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {SectionHeader} from '../../components/base/SectionHeader';
import {SkeletonBlock} from '../../components/states/Skeleton';
import {getClub} from '../../constants/clubs';
import {getRateExtremes} from '../../domain/rates';
import {useMarketRates} from '../../hooks/useMarketRates';
import {getClubName} from '../../i18n/clubs';
import type {Schemas} from '../../services/apiTypes';
import type {ScreenProps} from '../../types/navigation';
import {ExchangeBar} from './components/ExchangeBar';
import {Figure} from './components/Figure';
import {MarketBanner} from './components/MarketBanner';
import {RateExplanation} from './components/RateExplanation';
import {RateHistory} from './components/RateHistory';
import {useOwnCoin} from './hooks/useOwnCoin';

const skeleton = (
  <>
    <SkeletonBlock className="h-80 rounded-3xl" />
    <SkeletonBlock className="h-20 rounded-3xl" />
    <SkeletonBlock className="h-40 rounded-3xl" />
  </>
);

export function CoinDetailScreen({route}: ScreenProps<'CoinDetail'>) {
  const {clubId} = route.params;
  const ratesQuery = useMarketRates();
  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        title={getClub(clubId).symbol}
        subtitle={getClubName(clubId)}
        actions={<CoinIcon clubId={clubId} />}
      />
      <ScreenScrollView onRefresh={ratesQuery.refetch}>
        <MarketBanner query={ratesQuery} />
        <QueryContent query={ratesQuery} skeleton={skeleton}>
          {market => {
            const coin = market.items.find(item => item.clubId === clubId);
            return coin && <CoinDetail coin={coin} market={market} />;
          }}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
}

type CoinDetailProps = {
  coin: Schemas['ClubRate'];
  market: Schemas['MarketRates'];
};

function CoinDetail({coin, market}: CoinDetailProps) {
  const {t} = useTranslation();
  const isOwnCoin = useOwnCoin().clubId === coin.clubId;
  const {high, low} = getRateExtremes(coin);
  return (
    <>
      <HeroCard className="gap-4 p-[18px]">
        <RateHistory coin={coin} />
        {isOwnCoin && <ExchangeBar coin={coin} market={market} />}
      </HeroCard>
      <Card className="flex-row flex-wrap gap-3">
        <Figure label={t('market.high')} value={high} />
        <Figure label={t('market.low')} value={low} />
        <Figure label={t('market.baseRate')} value={coin.baseRate} />
      </Card>
      <SectionHeader title={t('market.whyThisRate')} />
      <RateExplanation coin={coin} meanLogCount={market.meanLogCount} />
    </>
  );
}
