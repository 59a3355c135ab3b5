import type {UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {CloudCross, Danger} from '../../constants/icons';
import {useIsOnline} from '../../hooks/useIsOnline';
import {formatTimestamp} from '../../i18n/dates';
import {Banner} from '../base/Banner';

type CachedDataBannerProps = {
  query: Pick<UseQueryResult, 'dataUpdatedAt' | 'isRefetchError'> & {
    refetch: () => unknown;
  };
  /** Defaults to saying that changes need a connection. */
  offlineMessage?: string;
};

/** Shows the age of the data of `query` while offline or after a failed refresh. */
export function CachedDataBanner({
  query,
  offlineMessage,
}: CachedDataBannerProps) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  if (query.dataUpdatedAt === 0 || (isOnline && !query.isRefetchError)) {
    return null;
  }
  const age = t('common.lastUpdated', {
    time: formatTimestamp(query.dataUpdatedAt),
  });
  return isOnline ? (
    <Banner
      icon={Danger}
      message={t('common.refreshFailed')}
      detail={age}
      action={{label: t('common.retry'), onPress: query.refetch}}
    />
  ) : (
    <Banner
      icon={CloudCross}
      message={offlineMessage ?? t('common.changesNeedConnection')}
      detail={age}
    />
  );
}
