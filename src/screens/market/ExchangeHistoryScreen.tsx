import {useTranslation} from 'react-i18next';
import {CachedDataBanner} from '../../components/states/CachedDataBanner';
import {CardList} from '../../components/lists/CardList';
import {EmptyState} from '../../components/states/EmptyState';
import {QueryContent} from '../../components/states/QueryContent';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {useExchanges} from '../../hooks/useExchanges';
import {ExchangeRow} from './components/ExchangeRow';
import {SkillCoinCard} from './components/SkillCoinCard';

export function ExchangeHistoryScreen() {
  const {t} = useTranslation();
  const exchangesQuery = useExchanges();
  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        title={t('market.history')}
        subtitle={t('market.historySubtitle')}
      />
      <CardList
        items={exchangesQuery.data ?? []}
        getKey={exchange => exchange.id}
        renderRow={exchange => <ExchangeRow exchange={exchange} />}
        header={
          <>
            <CachedDataBanner
              query={exchangesQuery}
              offlineMessage={t('common.offlineTitle')}
            />
            {Boolean(exchangesQuery.data?.length) && <SkillCoinCard />}
          </>
        }
        placeholder={
          <QueryContent query={exchangesQuery}>
            {() => (
              <EmptyState
                title={t('market.historyEmptyTitle')}
                message={t('market.historyEmptyMessage')}
              />
            )}
          </QueryContent>
        }
        pagedQuery={exchangesQuery}
        onRefresh={exchangesQuery.refetch}
      />
    </Screen>
  );
}
