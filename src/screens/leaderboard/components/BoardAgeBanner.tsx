import type {UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/base/Banner';
import {CachedDataBanner} from '../../../components/states/CachedDataBanner';
import {Clock} from '../../../constants/icons';
import type {FeedStatus} from '../../../hooks/useLiveBoard';
import {formatTimestamp} from '../../../i18n/dates';

/** Shows the age of a board that the socket is not keeping current. */
export function BoardAgeBanner({
  query,
  status,
}: {
  query: UseQueryResult;
  status: FeedStatus;
}) {
  const {t} = useTranslation();
  if (status === 'polling' && query.isSuccess) {
    return (
      <Banner
        tone="info"
        icon={Clock}
        message={t('common.lastUpdated', {
          time: formatTimestamp(query.dataUpdatedAt),
        })}
      />
    );
  }
  return (
    <CachedDataBanner query={query} offlineMessage={t('common.offlineTitle')} />
  );
}
