import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {CloudCross} from '../../constants/icons';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useTheme} from '../../hooks/useTheme';
import {Banner} from '../base/Banner';
import {ErrorBanner} from '../states/ErrorBanner';

export type PagedQuery = Pick<
  UseInfiniteQueryResult,
  'error' | 'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError'
> & {fetchNextPage: () => unknown};

export function NextPageFooter({query}: {query: PagedQuery}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  if (!query.hasNextPage) {
    return null;
  }
  if (!isOnline) {
    return <Banner icon={CloudCross} message={t('common.connectToLoadMore')} />;
  }
  if (query.isFetchNextPageError && !query.isFetchingNextPage) {
    return <ErrorBanner error={query.error} onRetry={query.fetchNextPage} />;
  }
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.muted}
      className="py-3"
    />
  );
}
