import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/base/IconButton';
import {QueryContent} from '../../components/states/QueryContent';
import {RowGroup} from '../../components/lists/RowGroup';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {SectionHeader} from '../../components/base/SectionHeader';
import {SkeletonBlock, SkeletonRows} from '../../components/states/Skeleton';
import {Clock} from '../../constants/icons';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useMarketRates} from '../../hooks/useMarketRates';
import {formatDate} from '../../i18n/dates';
import type {Schemas} from '../../services/apiTypes';
import {requestSync} from '../../sync/studentSync';
import {CoinRow} from './components/CoinRow';
import {MarketBanner} from './components/MarketBanner';
import {OwnCoinCard} from './components/OwnCoinCard';
import {useOwnCoin} from './hooks/useOwnCoin';

const skeleton = (
  <>
    <SkeletonBlock className="h-64 rounded-3xl" />
    <SkeletonBlock className="my-1 h-4 w-28 rounded-full" />
    <SkeletonRows />
  </>
);

export function MarketScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const ratesQuery = useMarketRates();

  function getSubtitle() {
    const nextUpdateAt = ratesQuery.data?.nextUpdateAt;
    if (nextUpdateAt === null) {
      return t('market.finalRates');
    }
    return nextUpdateAt && isOnline && !ratesQuery.isError
      ? t('market.ratesUntil', {time: formatDate(nextUpdateAt, 'time')})
      : t('market.rates');
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('common.tabs.Market')}
        subtitle={getSubtitle()}
        actions={
          <IconButton
            icon={Clock}
            label={t('market.history')}
            onPress={() => navigation.navigate('ExchangeHistory')}
          />
        }
      />
      <ScreenScrollView
        onRefresh={() => Promise.all([ratesQuery.refetch(), requestSync()])}>
        <MarketBanner query={ratesQuery} />
        <QueryContent query={ratesQuery} skeleton={skeleton}>
          {market => <CoinList market={market} />}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
}

function CoinList({market}: {market: Schemas['MarketRates']}) {
  const {t} = useTranslation();
  const {clubId} = useOwnCoin();
  const ownCoin = market.items.find(coin => coin.clubId === clubId);
  return (
    <>
      {ownCoin && <OwnCoinCard coin={ownCoin} market={market} />}
      <SectionHeader title={t('market.otherClubs')} />
      <RowGroup>
        {market.items
          .filter(coin => coin !== ownCoin)
          .map(coin => (
            <CoinRow key={coin.clubId} coin={coin} />
          ))}
      </RowGroup>
    </>
  );
}
