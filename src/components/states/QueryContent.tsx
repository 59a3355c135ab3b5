import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useIsOnline} from '../../hooks/useIsOnline';
import {ErrorState} from './ErrorState';
import {OfflineState} from './OfflineState';
import {Skeleton, SkeletonRows} from './Skeleton';

type QueryContentProps<Data> = {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & {
    refetch: () => unknown;
  };
  /** SkeletonBlock and SkeletonRows elements in the shape of the content. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders `children` once `query` has data, and until then its offline, error or loading state. */
export function QueryContent<Data>({
  query,
  skeleton = <SkeletonRows />,
  children,
}: QueryContentProps<Data>) {
  const isOnline = useIsOnline();
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!isOnline) {
    return <OfflineState />;
  }
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return <Skeleton>{skeleton}</Skeleton>;
}
