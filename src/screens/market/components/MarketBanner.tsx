import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/base/Banner';
import {CachedDataBanner} from '../../../components/states/CachedDataBanner';
import {CloudCross, Moon} from '../../../constants/icons';
import {useIsOnline} from '../../../hooks/useIsOnline';
import type {useMarketRates} from '../../../hooks/useMarketRates';

/** Says why exchange is unavailable, and how old the rates are. */
export function MarketBanner({
  query,
}: {
  query: ReturnType<typeof useMarketRates>;
}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  if (query.data?.nextUpdateAt === null) {
    return (
      <Banner
        tone="info"
        icon={Moon}
        message={t('errors.exchange_closed')}
        detail={t('market.closedDetail')}
      />
    );
  }
  if (!query.data && !isOnline) {
    return <Banner icon={CloudCross} message={t('market.needsConnection')} />;
  }
  return (
    <CachedDataBanner
      query={query}
      offlineMessage={t('market.needsConnection')}
    />
  );
}
